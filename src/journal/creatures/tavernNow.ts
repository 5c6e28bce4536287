import { goldBalance } from '../gold/ledger';
import type { Reader } from '../journal';
import { rewardsWaiting } from '../quests/quests';
import { cosmeticsOnShow } from '../shop/shopQueries';
import { listResidents, type Resident } from './residents';

export interface TavernNow {
  residents: Resident[];
  gold: number;
  onShow: Awaited<ReturnType<typeof cosmeticsOnShow>>;
  /** A quest or a season's level waits to be claimed. */
  toClaim: boolean;
}

export async function tavernNow(reader: Reader): Promise<TavernNow> {
  const [residents, gold, onShow, toClaim] = await Promise.all([
    listResidents(reader),
    goldBalance(reader),
    cosmeticsOnShow(reader),
    rewardsWaiting(reader),
  ]);
  return { residents, gold, onShow, toClaim };
}
