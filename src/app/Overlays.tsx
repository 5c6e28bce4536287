import type { ReactNode } from 'react';
import { BreakPrompt } from '@/features/breaks/BreakPrompt';
import { useUsageRefresh } from '@/features/phoneGames/useUsageRefresh';
import { RewardHost } from '@/features/rewards/RewardMoment';
import { ToastHost } from '@/ui/Toast';

/** What floats over every screen, or works behind them all. */
export function Overlays({ children }: { children: ReactNode }): ReactNode {
  useUsageRefresh();
  return (
    <ToastHost>
      <RewardHost>{children}</RewardHost>
      <BreakPrompt />
    </ToastHost>
  );
}
