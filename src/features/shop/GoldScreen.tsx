import { memo, type ReactNode } from 'react';
import type { QuestId } from '@/domain/quests/quests';
import type { CosmeticId } from '@/domain/shop/cosmetics';
import type { Dictionary } from '@/i18n/dictionary';
import { useT } from '@/i18n/useT';
import { goldBalance, goldHistory, type LedgerLine } from '@/journal/gold/ledger';
import { Figure } from '@/ui/Figure';
import { Emblem } from '@/ui/Icon';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/Text';
import { Screen } from '../shell/Screen';
import { useToday } from '../shell/useJournal';
import { usePages, useRead } from '../shell/useRead';

const emblems = {
  playDay: 'sunrise',
  play: 'play',
  fire: 'fire',
  break: 'tea',
  quest: 'quests',
  season: 'xp',
  purchase: 'shop',
} as const;

function subjectOf({ reason, subject }: LedgerLine, t: Dictionary): string | null {
  if (reason === 'season') return t.tavern.creature.level(Number(subject));
  if (reason === 'quest') return t.progress.quests.names[subject as QuestId];
  return reason === 'purchase' ? t.shop.names[subject as CosmeticId] : subject;
}

const LedgerRow = memo(function LedgerRow({ line }: { line: LedgerLine }): ReactNode {
  const t = useT();
  const today = useToday();
  return (
    <Row
      testID="gold-line"
      title={t.progress.gold.reasons[line.reason]}
      detail={[t.format.day(line.day, today), subjectOf(line, t)].filter(Boolean).join(' · ')}
      lead={<Emblem name={emblems[line.reason]} />}
      trail={
        <Text
          variant="heading"
          colour={line.amount > 0 ? 'amberLight' : 'muted'}
        >{`${line.amount > 0 ? '+' : ''}${t.format.number(line.amount)}`}</Text>
      }
    />
  );
});

export function GoldScreen(): ReactNode {
  const t = useT();
  const words = t.progress.gold;
  const balance = useRead(goldBalance);
  return (
    <Screen layout="list" title={words.title}>
      <List
        pages={usePages(goldHistory, null)}
        keyExtractor={(line) => line.key}
        header={
          balance !== undefined && <Figure label={words.title} value={t.format.number(balance)} />
        }
        empty={<EmptyState emblem="coin" {...words.empty} />}
        row={(line) => <LedgerRow line={line} />}
      />
    </Screen>
  );
}
