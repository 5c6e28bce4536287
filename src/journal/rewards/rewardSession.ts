import type { SpeciesId } from '@/domain/creatures/speciesIds';
import type { PlayedSession } from '@/domain/sessions/playedSession';
import type { Trophy } from '@/domain/trophies/trophies';
import { bringArrivals, favouredBy } from '../creatures/arrivals';
import { feed, type ServedMeal } from '../creatures/feed';
import { payForPlay, type PlayPay } from '../gold/payForPlay';
import type { Tx } from '../journal';
import { advanceQuests, type Quest } from '../quests/quests';
import { earnSeasonXp } from '../seasons/seasons';
import { awardTrophies } from '../trophies/trophies';

/** All that one save brought, for the moment after it. */
export interface Rewards {
  meal: ServedMeal | null;
  gold: PlayPay;
  seasonXp: number;
  quests: Quest[];
  arrivals: SpeciesId[];
  trophies: Trophy[];
}

type PlayRewards = Omit<Rewards, 'trophies'>;

const nothing: PlayRewards = {
  meal: null,
  gold: { play: 0, fire: 0 },
  seasonXp: 0,
  quests: [],
  arrivals: [],
};

async function rewardPlay(tx: Tx, session: PlayedSession): Promise<PlayRewards> {
  const favoured = await favouredBy(tx, session.id);
  const meal = await feed(tx, session, favoured);
  return {
    meal,
    gold: await payForPlay(tx, session, favoured),
    seasonXp: await earnSeasonXp(tx, session),
    quests: await advanceQuests(tx, session),
    arrivals: await bringArrivals(tx, session.id, meal?.id),
  };
}

/** Runs in the transaction that saves the session. An imported one earns trophies only. */
export async function rewardSession(tx: Tx, session: PlayedSession): Promise<Rewards> {
  const play = session.source === 'import' ? nothing : await rewardPlay(tx, session);
  return { ...play, trophies: await awardTrophies(tx, session.id) };
}
