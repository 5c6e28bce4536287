import type { ReactNode } from 'react';
import { portion } from '@/domain/creatures/food';
import { stageOf } from '@/domain/creatures/growth';
import { STARTER } from '@/domain/creatures/speciesIds';
import { questTemplates } from '@/domain/quests/quests';
import { MINUTE } from '@/domain/time/clock';
import { useT } from '@/i18n/useT';
import { listResidents } from '@/journal/creatures/residents';
import type { Rewards } from '@/journal/rewards/rewardSession';
import { Emblem } from '@/ui/Icon';
import { Inline, Panel, Stack } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { CreatureSprite } from '../creatures/CreatureSprite';
import { useRead } from '../shell/useRead';
import { describeTrophy, TrophyBadge } from '../trophies/TrophyBadge';

const MOST_TROPHIES = 2;

function Line({ lead, text }: { lead: ReactNode; text: string }): ReactNode {
  return (
    <Inline>
      {lead}
      <Text variant="small" fill>
        {text}
      </Text>
    </Inline>
  );
}

export function RewardCard({ rewards, close }: { rewards: Rewards; close: ReactNode }): ReactNode {
  const t = useT();
  const words = t.progress.moment;
  const residents = useRead(listResidents) ?? [];
  const { meal, gold, seasonXp, quests, arrivals, trophies } = rewards;
  // The one who enjoyed it most stands for them all.
  const [keenest] = meal
    ? [...residents].sort((a, b) => portion(meal, b.speciesId) - portion(meal, a.speciesId))
    : [];
  const eater = keenest?.speciesId ?? STARTER;
  const length = (minutes: number): string | null =>
    minutes > 0 ? t.format.duration(minutes * MINUTE) : null;
  const earned = gold.play + gold.fire;
  const names = trophies.slice(0, MOST_TROPHIES).map((trophy) => describeTrophy(trophy, t).name);
  return (
    <Panel look="lit" role="status" testID="reward-moment" gap="xs">
      <Inline>
        <CreatureSprite species={eater} stage={stageOf(keenest?.xp ?? 0)} scale={2} />
        <Stack fill gap="none">
          <Text variant="heading" colour="amber">
            {words.title}
          </Text>
          {meal && (
            <Text variant="strong">{words.food(t.species[eater].name, portion(meal, eater))}</Text>
          )}
          {meal && residents.length > 1 && (
            <Text variant="small" colour="muted">
              {words.others(residents.length - 1)}
            </Text>
          )}
        </Stack>
        {close}
      </Inline>
      {meal && meal.halfMinutes > 0 && (
        <Line
          lead={<Emblem name="food" scale={1.5} />}
          text={t.tavern.meal.rates(length(meal.fullMinutes), length(meal.halfMinutes))}
        />
      )}
      {earned > 0 && (
        <Line
          lead={<Emblem name="coin" scale={1.5} />}
          text={`+${t.common.gold(earned)}${gold.fire > 0 ? `, ${words.fire}` : ''}`}
        />
      )}
      {seasonXp > 0 && (
        <Line lead={<Emblem name="xp" scale={1.5} />} text={t.progress.season.gained(seasonXp)} />
      )}
      {quests.map(({ slot, templateId, progress }) => (
        <Line
          key={slot}
          lead={<Emblem name="quests" scale={1.5} />}
          text={`${t.progress.quests.names[templateId]}: ${t.progress.outOf(progress, questTemplates[templateId].target)}`}
        />
      ))}
      {trophies[0] && (
        <Line
          lead={<TrophyBadge trophy={trophies[0]} scale={1} />}
          text={words.trophies(names, trophies.length - names.length)}
        />
      )}
      {arrivals.map((id) => (
        <Line
          key={id}
          lead={<CreatureSprite still species={id} stage={0} scale={1} />}
          text={t.tavern.arrival.title(t.species[id].name)}
        />
      ))}
    </Panel>
  );
}
