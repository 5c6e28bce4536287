import type { Notifications } from './Notifications';

/** A browser cannot schedule one, so there the break is suggested only in the page. */
export function openNotifications(): Notifications | null {
  return null;
}
