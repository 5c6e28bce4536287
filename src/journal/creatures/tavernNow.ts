import { goldBalance } from '../gold/ledger';
import type { Reader } from '../journal';
import { cosmeticsOnShow } from '../shop/shopQueries';
import { listResidents, type Resident } from './residents';

export interface TavernNow {
  residents: Resident[];
  gold: number;
  onShow: Awaited<ReturnType<typeof cosmeticsOnShow>>;
}

export async function tavernNow(reader: Reader): Promise<TavernNow> {
  const [residents, gold, onShow] = await Promise.all([
    listResidents(reader),
    goldBalance(reader),
    cosmeticsOnShow(reader),
  ]);
  return { residents, gold, onShow };
}
