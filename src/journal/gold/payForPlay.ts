import { and, inArray, isNotNull } from 'drizzle-orm';
import { creatures } from '@/db/schema';
import type { SpeciesId } from '@/domain/creatures/speciesIds';
import { earnedForMinutes, playGold } from '@/domain/gold/gold';
import type { PlayedSession } from '@/domain/sessions/playedSession';
import { calendarWeek, daysBetween, today } from '@/domain/time/days';
import type { Tx } from '../journal';
import { creditMinutes } from '../rewards/creditMinutes';
import { pay, paymentsMade } from './ledger';

export interface PlayPay {
  play: number;
  /** The same again, when a creature by the fire loves this kind of play. */
  fire: number;
}

export async function payForPlay(
  tx: Tx,
  session: PlayedSession,
  favoured: SpeciesId[],
): Promise<PlayPay> {
  const { day } = session;
  const recent = daysBetween(day, today(tx.clock)) <= playGold.withinDays;
  const credit = recent ? await creditMinutes(tx, 'gold', session, playGold.caps) : null;
  if (!credit) return { play: 0, fire: 0 };

  const line = { day, subject: session.game.title };
  const part = `${session.id}:${credit.id}`;
  let play = 0;
  if (credit.first && (await paymentsMade(tx, 'playDay', calendarWeek(day))) < playGold.daysAWeek) {
    play += await pay(tx, {
      ...line,
      key: `day:${day}`,
      reason: 'playDay',
      amount: playGold.perDay,
    });
  }
  const amount = earnedForMinutes(credit.weekBefore, credit.counted, playGold.minutesPerCoin);
  play += await pay(tx, { ...line, key: `play:${part}`, reason: 'play', amount });

  const seated = await tx.db.$count(
    creatures,
    and(isNotNull(creatures.fireSeat), inArray(creatures.speciesId, favoured)),
  );
  const fire = await pay(tx, {
    ...line,
    key: `fire:${part}`,
    reason: 'fire',
    amount: seated ? play : 0,
  });
  return { play, fire };
}
