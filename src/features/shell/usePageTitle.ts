import { use, useEffect } from 'react';
import { useT } from '@/i18n/useT';
import { focusFront } from '@/platform/keys/focus';
import { declareTitle } from '@/platform/page';
import { ScreenFocus, whileShown } from './screenFocus';

/**
 * Names the browser's tab and brings the focus to the screen. As a navigator's option, a title
 * would make the whole stack draw again.
 */
export function usePageTitle(title: string): void {
  const { appName } = useT().common;
  const focus = use(ScreenFocus);
  useEffect(
    () =>
      whileShown(focus, () => {
        declareTitle(title ? `${title} · ${appName}` : appName);
        focusFront();
        return () => undefined;
      }),
    [focus, title, appName],
  );
}
