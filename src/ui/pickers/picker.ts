import type { Day, TimeOfDay } from '@/domain/time/days';

export interface DayPickerProps {
  label: string;
  value: Day;
  onChange: (day: Day) => void;
  /** The last day that is offered. */
  latest: Day;
}

export interface TimePickerProps {
  label: string;
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}
