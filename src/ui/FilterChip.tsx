import { useState, type ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { Chip, Choice, type Option } from './Chip';
import { Icon } from './Icon';
import { Sheet } from './Sheet';

export interface FilterChipProps {
  /** The filter's name, shown while nothing is chosen. */
  label: string;
  chosen?: string | null;
  onOpen: () => void;
  onRemove: () => void;
}

/** Opens a list of values. Once one is chosen it shows that, and a tap removes it. */
export function FilterChip({ label, chosen, onOpen, onRemove }: FilterChipProps): ReactNode {
  const t = useT();
  if (!chosen)
    return (
      <Chip label={label} lead={<Icon name="down" colour="muted" scale={1} />} onPress={onOpen} />
    );
  return (
    <Chip
      lit
      label={chosen}
      spoken={t.common.removeFilter(chosen)}
      lead={<Icon name="close" colour="onAmber" scale={1} />}
      onPress={onRemove}
    />
  );
}

export interface OptionFilterProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T | undefined) => void;
  /** What the chip says once a value is chosen, where that is not an option's label. */
  chosen?: string;
}

/** A filter chip with its own sheet of options. Nothing when there are none. */
export function OptionFilter<T>({
  label,
  options,
  value,
  onChange,
  chosen,
}: OptionFilterProps<T>): ReactNode {
  const [open, setOpen] = useState(false);
  const pick = (picked: T): void => {
    setOpen(false);
    onChange(picked);
  };
  if (options.length === 0 && value === undefined) return null;
  const shown =
    chosen ??
    (value === undefined
      ? null
      : (options.find((it) => it.value === value)?.label ?? String(value)));
  return (
    <>
      <FilterChip
        label={label}
        chosen={shown}
        onOpen={() => setOpen(true)}
        onRemove={() => onChange(undefined)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Choice bare label={label} options={options} value={value} onChange={pick} />
        </Sheet>
      )}
    </>
  );
}
