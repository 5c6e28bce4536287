import type { ReactNode } from 'react';
import { LEVEL_XP, quarterOf, SEASON_LEVELS, seasonLevel } from '@/domain/seasons/season';
import { dayParts } from '@/domain/time/days';
import { periodRange } from '@/domain/time/periods';
import { useT } from '@/i18n/useT';
import { claimRewards, rewardsWaiting, weekQuests } from '@/journal/quests/quests';
import { listSeasons } from '@/journal/seasons/seasons';
import { Button, IconButton } from '@/ui/Button';
import { Inline, Panel, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { PendingScreen, Screen } from '../shell/Screen';
import { useCommand } from '../shell/useCommand';
import { useGo } from '../shell/useGo';
import { useToday } from '../shell/useJournal';
import { useRead } from '../shell/useRead';
import { QuestCard } from './QuestCard';
import { SeasonTrack } from './SeasonTrack';

export function QuestsScreen(): ReactNode {
  const t = useT();
  const go = useGo();
  const run = useCommand();
  const toast = useToast();
  const today = useToday();
  const quests = useRead(weekQuests);
  const waiting = useRead(rewardsWaiting);
  const seasons = useRead(listSeasons);
  if (!quests || !seasons) return <PendingScreen title={t.shell.more.quests} record={undefined} />;
  const words = t.progress.season;
  const [season, ...past] = seasons;
  const level = seasonLevel(season.xp);
  const levelXp = Math.min(LEVEL_XP, season.xp - (level - 1) * LEVEL_XP);
  const claim = async (): Promise<void> => {
    const gold = (await run(claimRewards))?.value;
    if (gold) toast({ emblem: 'coin', text: `+${t.common.gold(gold)}` });
  };
  const share = (subject: string): void => go.to('share', { card: 'season', subject });
  return (
    <Screen
      title={t.shell.more.quests}
      footer={waiting && <Button look="primary" label={t.progress.quests.claim} onPress={claim} />}
    >
      <Section title={t.progress.quests.title}>
        {quests.map((quest) => (
          <QuestCard key={quest.slot} quest={quest} maySwap={!quests.some((it) => it.swapped)} />
        ))}
        <Text variant="small" colour="muted">
          {t.progress.quests.hint}
        </Text>
      </Section>
      <Section
        title={words.themes[quarterOf(today)]}
        action={
          <IconButton
            icon="share"
            colour="amber"
            label={t.common.share}
            onPress={() => share(today)}
          />
        }
      >
        <Panel look="timber">
          <Inline wrap justify="space-between">
            <Text variant="heading" colour="amberLight" testID="season-level">
              {words.level(level, SEASON_LEVELS)}
            </Text>
            <Text variant="label" colour="muted">{`${levelXp} / ${t.progress.xp(LEVEL_XP)}`}</Text>
          </Inline>
          <ProgressBar
            label={words.level(level, SEASON_LEVELS)}
            value={levelXp}
            max={LEVEL_XP}
            colour="good"
          />
          <Text
            variant="small"
            colour="muted"
          >{`${words.lasts(t.format.day(periodRange('season', today).to))} ${words.how}`}</Text>
        </Panel>
        <SeasonTrack season={season} />
        <Button label={t.shell.more.shop} onPress={() => go.to('shop')} />
      </Section>
      {past.length > 0 && (
        <Section title={words.past}>
          <Stack gap="none">
            {past.map(({ firstDay, xp }) => (
              <Row
                key={firstDay}
                title={`${words.themes[quarterOf(firstDay)]}, ${dayParts(firstDay).year}`}
                detail={words.level(seasonLevel(xp), SEASON_LEVELS)}
                onPress={() => share(firstDay)}
              />
            ))}
          </Stack>
        </Section>
      )}
    </Screen>
  );
}
