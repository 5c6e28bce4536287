export interface Notice {
  title: string;
  body: string;
  /** The name of its switch in Android's notification settings. */
  channelName: string;
}

export interface TimerNotice extends Notice {
  /** The instant that a live clock counts up from. Null shows no clock, which cannot pause. */
  countsFrom: number | null;
}

/** The two notifications of a live session. Posting one again replaces it. */
export interface Notifications {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, if it still offers one. */
  askPermission(): Promise<void>;
  /** Null removes it. Only Android has ongoing notifications. */
  showTimer(notice: TimerNotice | null): Promise<void>;
  scheduleBreak(notice: Notice, at: number): Promise<void>;
  /** Whether the scheduled break has yet to be shown. The system may run late. */
  isBreakWaiting(): Promise<boolean>;
  /** Removes it, whether it is waiting or shown. */
  cancelBreak(): Promise<void>;
}
