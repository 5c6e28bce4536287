import type { ReactNode } from 'react';
import { ToastHost } from '@/ui/Toast';

/** What floats over every screen, or works behind them all. */
export function Overlays({ children }: { children: ReactNode }): ReactNode {
  return <ToastHost>{children}</ToastHost>;
}
