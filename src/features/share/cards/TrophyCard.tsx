import type { ReactNode } from 'react';
import type { Grid } from '@/art/pixels';
import { allTrophies } from '@/domain/trophies/trophies';
import { useT } from '@/i18n/useT';
import { earnedTrophies } from '@/journal/trophies/trophies';
import { Stack } from '@/ui/layout';
import { PixelArt } from '@/ui/PixelArt';
import { useRead } from '../../shell/useRead';
import { describeTrophy, TrophyBadge } from '../../trophies/TrophyBadge';
import { BlankCard, Card, Inked, plate, type CardProps } from '../Card';

const rays: Grid = Array.from({ length: 75 }, (_, y) =>
  Array.from({ length: 60 }, (_, x) =>
    Math.sin(8 * Math.atan2(y - 26.5, x - 29.5) + 1.57) > 0 ? 'r' : '.',
  ).join(''),
);

/** A medal in a burst of light. */
export function TrophyCard({ subject }: CardProps): ReactNode {
  const t = useT();
  const earned = useRead(earnedTrophies);
  const trophy = allTrophies.find(({ id }) => id === subject);
  const day = earned?.[subject];
  if (!trophy || !day) return earned && <BlankCard />;
  const { name, goal } = describeTrophy(trophy, t);
  return (
    <Card ground="q" mark="w" backdrop={<PixelArt grid={rays} scale={6} inks={{ r: '#7a2142' }} />}>
      <Inked variant="display" ink="z" align="center">
        {t.stats.cards.trophyEarned}
      </Inked>
      <Stack align="center">
        <TrophyBadge trophy={trophy} scale={9} />
      </Stack>
      <Stack gap="xs" style={[plate('K', 'y'), { padding: 12 }]}>
        <Inked variant="heading" ink="z" align="center">
          {name}
        </Inked>
        <Inked variant="small" ink="w" align="center">
          {goal}
        </Inked>
        <Inked
          variant="label"
          ink="t"
          align="center"
        >{`${t.progress.trophies.tiers[trophy.tier]} · ${t.format.day(day)}`}</Inked>
      </Stack>
    </Card>
  );
}
