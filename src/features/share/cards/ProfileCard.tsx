import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { palette } from '@/art/palette';
import { stageOf } from '@/domain/creatures/growth';
import { axes } from '@/domain/stats/profile';
import { ALL_TIME } from '@/domain/time/periods';
import { useT } from '@/i18n/useT';
import { listResidents } from '@/journal/creatures/residents';
import { sessionTotals } from '@/journal/sessions/listSessions';
import { earnedTrophies } from '@/journal/trophies/trophies';
import { Inline } from '@/ui/layout';
import { CreatureSprite } from '../../creatures/CreatureSprite';
import { useRead } from '../../shell/useRead';
import { useProfile } from '../../stats/useProfile';
import { Card, CardFigures, Inked } from '../Card';
import { timeFigure } from './timeFigure';

const STAR = { width: 328, height: 210, radius: 82 };
const LABEL = 90;

function corner(at: number, reach: number): [number, number] {
  const angle = (at * Math.PI) / 3;
  return [STAR.width / 2 + Math.sin(angle) * reach, STAR.height / 2 - Math.cos(angle) * reach];
}

const outline = (percents: number[]): string =>
  percents.map((percent, at) => corner(at, (STAR.radius * percent) / 100).join()).join(' ');

/** A character sheet. */
export function ProfileCard(): ReactNode {
  const t = useT();
  const profile = useProfile({ period: 'all', scope: ALL_TIME, by: 'hours' });
  const totals = useRead(sessionTotals, {});
  const residents = useRead(listResidents);
  const trophies = useRead(earnedTrophies);
  if (!profile || !totals || !residents || !trophies) return null;
  const strongest = axes.reduce((best, axis) => (profile[axis] > profile[best] ? axis : best));
  return (
    <Card ground="6" mark="9">
      <Inked variant="display" ink="V" size={20} align="center">
        {totals.sessions > 0 ? t.stats.cards.titles[strongest] : t.stats.cards.newcomer}
      </Inked>
      <View style={{ width: STAR.width, height: STAR.height }}>
        <Svg width={STAR.width} height={STAR.height}>
          {[100, 66, 33].map((ring) => (
            <Polygon
              key={ring}
              points={outline(axes.map(() => ring))}
              fill={palette.K}
              stroke={palette[7]}
              strokeWidth={2}
            />
          ))}
          <Polygon
            points={outline(axes.map((axis) => Math.max(6, profile[axis])))}
            fill={palette.V}
            fillOpacity={0.6}
            stroke={palette.V}
            strokeWidth={3}
          />
        </Svg>
        {axes.map((axis, at) => {
          const [x, y] = corner(at, STAR.radius + 12);
          const side = Math.sign(Math.round(x - STAR.width / 2));
          return (
            <Inked
              key={axis}
              variant="label"
              ink="9"
              align={(['right', 'center', 'left'] as const)[side + 1]}
              style={{
                position: 'absolute',
                width: LABEL,
                left: x + ((side - 1) * LABEL) / 2 - 4 * side,
                top: y - 9,
              }}
            >
              {t.stats.axes[axis]}
            </Inked>
          );
        })}
      </View>
      <CardFigures
        ink="z"
        faint="9"
        figures={[
          ...timeFigure(totals.activeMs, t.stats.played, t),
          [t.format.number(totals.sessions), t.stats.sessions],
          [String(Object.keys(trophies).length), t.shell.more.trophies],
        ]}
      />
      <Inline justify="center" gap="none">
        {[...residents]
          .sort((a, b) => b.xp - a.xp)
          .slice(0, 5)
          .map(({ speciesId, xp }) => (
            <CreatureSprite
              key={speciesId}
              still
              species={speciesId}
              stage={stageOf(xp)}
              scale={2}
            />
          ))}
      </Inline>
    </Card>
  );
}
