import { useState, type ReactNode } from 'react';
import { progressTo } from '@/domain/measures/measure';
import { rungsOf, type LadderId, type Trophy } from '@/domain/trophies/trophies';
import { useT } from '@/i18n/useT';
import type { Cabinet } from '@/journal/trophies/trophies';
import { IconButton } from '@/ui/Button';
import { Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useGo } from '../shell/useGo';
import { useToday } from '../shell/useJournal';
import { describeTrophy, TrophyBadge } from './TrophyBadge';

export function nextRung(ladder: LadderId, { earned }: Cabinet): Trophy | undefined {
  return rungsOf(ladder).find(({ id }) => !earned[id]);
}

export function TrophyRow({
  trophy,
  cabinet,
  onLeave,
}: {
  trophy: Trophy;
  cabinet: Cabinet;
  onLeave?: () => void;
}): ReactNode {
  const t = useT();
  const go = useGo();
  const today = useToday();
  const { name, goal } = describeTrophy(trophy, t);
  const earnedOn = cabinet.earned[trophy.id];
  const share = (): void => {
    onLeave?.();
    go.to('share', { card: 'trophy', subject: trophy.id });
  };
  return (
    <Row
      testID="trophy"
      title={name}
      detail={goal}
      lead={<TrophyBadge trophy={trophy} earned={Boolean(earnedOn)} />}
      trail={
        earnedOn && (
          <IconButton icon="share" colour="amber" label={t.common.share} onPress={share} />
        )
      }
    >
      <Text variant="small" colour={earnedOn ? 'good' : 'muted'}>
        {[t.progress.trophies.tiers[trophy.tier], earnedOn && t.format.day(earnedOn, today)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </Row>
  );
}

/** The best rung so far, and the way to the next. It opens the whole ladder. */
export function LadderRow({ ladder, cabinet }: { ladder: LadderId; cabinet: Cabinet }): ReactNode {
  const t = useT();
  const [open, setOpen] = useState(false);
  const rungs = rungsOf(ladder);
  const won = rungs.filter(({ id }) => cabinet.earned[id]);
  const next = nextRung(ladder, cabinet);
  const shown = next ?? won.at(-1);
  if (!shown) return null;
  const { name, goal } = describeTrophy(shown, t);
  const progress = progressTo(shown, cabinet.readings);
  const close = (): void => setOpen(false);
  return (
    <>
      <Row
        testID="ladder"
        title={name}
        detail={
          next
            ? `${goal} · ${t.progress.outOf(progress, next.target).replaceAll(' ', '\u00a0')}`
            : t.progress.trophies.complete
        }
        lead={<TrophyBadge trophy={won.at(-1) ?? shown} earned={won.length > 0} />}
        trail={<Text variant="button" colour="amberLight">{`${won.length}/${rungs.length}`}</Text>}
        onPress={() => setOpen(true)}
      >
        {next && (
          <Stack aria-hidden>
            <ProgressBar label={goal} value={progress} max={next.target} />
          </Stack>
        )}
      </Row>
      {open && (
        <Sheet title={t.shell.more.trophies} onClose={close}>
          <Stack gap="none">
            {rungs.map((trophy) => (
              <TrophyRow key={trophy.id} trophy={trophy} cabinet={cabinet} onLeave={close} />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
