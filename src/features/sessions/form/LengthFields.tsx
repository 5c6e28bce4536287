import { useState, type ReactNode } from 'react';
import { HOUR, MINUTE } from '@/domain/time/clock';
import { useT } from '@/i18n/useT';
import { Field } from '@/ui/Field';

interface Typed {
  hours: string;
  minutes: string;
}

function written(activeMs: number | null): Typed {
  if (activeMs === null) return { hours: '', minutes: '' };
  const minutes = Math.round(activeMs / MINUTE);
  return { hours: String(Math.floor(minutes / 60)), minutes: String(minutes % 60) };
}

/** Either field may hold more than its share, such as 90 minutes or 1,5 hours. */
function lengthOf({ hours, minutes }: Typed): number | null {
  if (hours === '' && minutes === '') return null;
  const read = (text: string): number => Number(`0${text.replace(',', '.')}`);
  return Math.round(read(hours) * HOUR + read(minutes) * MINUTE);
}

export function LengthFields({
  activeMs,
  onChange,
}: {
  activeMs: number | null;
  onChange: (activeMs: number | null) => void;
}): ReactNode {
  const t = useT();
  const [typed, setTyped] = useState(() => written(activeMs));
  // What was typed stays as typed, until the length is changed from elsewhere.
  const shown = (lengthOf(typed) ?? 0) === (activeMs ?? 0) ? typed : written(activeMs);
  return (['hours', 'minutes'] as const).map((unit) => (
    <Field
      key={unit}
      fill
      centred
      selectTextOnFocus
      inputMode="decimal"
      label={t.sessions[unit]}
      value={shown[unit]}
      onChange={(text) => {
        if (!/^\d{0,5}([.,]\d{0,2})?$/.test(text)) return;
        const next = { ...shown, [unit]: text };
        setTyped(next);
        onChange(lengthOf(next));
      }}
    />
  ));
}
