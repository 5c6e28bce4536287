import type { ReactNode } from 'react';
import { BreakPrompt } from '@/features/breaks/BreakPrompt';
import { useUsageRefresh } from '@/features/phoneGames/useUsageRefresh';
import { RewardHost } from '@/features/rewards/RewardMoment';
import { useSample } from '@/features/shell/sample';
import { ToastHost } from '@/ui/Toast';
import { useHousekeeping } from './useHousekeeping';

/** These reach outside the journal, so the sample goes without them. */
function DeviceDuties(): ReactNode {
  useUsageRefresh();
  useHousekeeping();
  return <BreakPrompt />;
}

/** What floats over every screen, or works behind them all. */
export function Overlays({ children }: { children: ReactNode }): ReactNode {
  return (
    <ToastHost>
      <RewardHost>{children}</RewardHost>
      {!useSample().shown && <DeviceDuties />}
    </ToastHost>
  );
}
