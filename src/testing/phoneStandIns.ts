import { MINUTE } from '@/domain/time/clock';

/** Android's usage log, with the behaviour that `UsageSource` documents. */
export function usageStandIn(clock) {
  const log = [];
  const usage = {
    granted: true,
    apps: [],
    used: {},
    /** Logs a visit that starts at a local time. */
    play(packageName, start, minutes) {
      const time = clock.at(start);
      const event = { packageName, className: 'Main' };
      log.push({ ...event, type: 1, time }, { ...event, type: 2, time: time + minutes * MINUTE });
    },
    isGranted: async () => usage.granted,
    openSettings: jest.fn(async () => true),
    events: async (from, to) =>
      log.filter(({ time }) => usage.granted && time >= from && time < to),
    totals: async () => usage.used,
    launchableApps: async () => usage.apps,
  };
  return usage;
}

/** A notification tray. Nothing scheduled is shown until `deliver`, since the system may run late. */
export function notificationsStandIn(clock) {
  const tray = {
    allowed: true,
    timer: null,
    waiting: null,
    shown: null,
    breaksShown: 0,
    deliver() {
      if (!tray.waiting || tray.waiting.at > clock.now()) return;
      if (tray.allowed) tray.breaksShown++;
      tray.shown = tray.allowed ? tray.waiting : null;
      tray.waiting = null;
    },
    isAllowed: async () => tray.allowed,
    askPermission: jest.fn(async () => {}),
    showTimer: async (notice) => void (tray.timer = notice),
    scheduleBreak: async (notice, at) => void (tray.waiting = { ...notice, at }),
    isBreakWaiting: async () => tray.waiting !== null,
    cancelBreak: async () => void (tray.waiting = tray.shown = null),
  };
  return tray;
}
