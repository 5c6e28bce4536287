import { portion } from '@/domain/creatures/food';
import { STARTER } from '@/domain/creatures/speciesIds';
import { useT } from '@/i18n/useT';
import type { Rewards } from '@/journal/rewards/rewardSession';
import { useToast } from '@/ui/Toast';

/** Shows what a save brought. An edit that brought nothing shows nothing. */
export function useRewardMoment(): (rewards: Rewards) => void {
  const t = useT();
  const toast = useToast();
  return ({ meal, gold }) => {
    if (!meal) return;
    const food = t.sessions.fed(t.format.number(portion(meal, STARTER), 1));
    toast({ emblem: 'food', text: `${food} · +${t.common.gold(gold.play + gold.fire)}` });
  };
}
