import { drawBelow } from '@/domain/tools/chance';
import { passTurn, reachZero, readyTurnTimer, type TurnTimer } from '@/domain/tools/turnTimer';
import { putDraft, readDraft } from '../drafts/drafts';
import type { Journal, Reader } from '../journal';
import { tally } from '../tallies/tally';

const TURN_DRAFT = 'turnTimer';
const USUAL_SECONDS = 60;

export async function getTurnTimer(reader: Reader): Promise<TurnTimer> {
  return (await readDraft<TurnTimer>(reader, TURN_DRAFT)) ?? readyTurnTimer(USUAL_SECONDS);
}

export function changeTurnTimer(
  journal: Journal,
  change: (timer: TurnTimer, now: number) => TurnTimer,
): Promise<void> {
  return journal.write(async (tx) => {
    await putDraft(tx, TURN_DRAFT, change(await getTurnTimer(tx), tx.clock.now()));
  });
}

/** Ends turn number `turn`. A second tap on the same turn skips nobody. */
export function passTheTurn(journal: Journal, turn: number, seats: number): Promise<void> {
  return journal.write(async (tx) => {
    const timer = await getTurnTimer(tx);
    if (timer.turn !== turn) return;
    await putDraft(tx, TURN_DRAFT, passTurn(timer, seats, tx.clock.now()));
    await tally(tx, 'turnsPassed');
  });
}

/** True for exactly one caller after a turn has run out, however late that is. */
export function claimZero(journal: Journal): Promise<boolean> {
  return journal.write(async (tx) => {
    const over = reachZero(await getTurnTimer(tx), tx.clock.now());
    if (over) await putDraft(tx, TURN_DRAFT, over);
    return over !== null;
  });
}

/** Draws a seat, and readies the turn timer for it. */
export function pickFirstPlayer(journal: Journal, seats: number): Promise<number> {
  return journal.write(async (tx) => {
    const first = drawBelow(seats, tx.random);
    await putDraft(tx, TURN_DRAFT, readyTurnTimer((await getTurnTimer(tx)).seconds, first));
    await tally(tx, 'firstPlayerPicked');
    return first;
  });
}
