import type { TapProps } from './Tap';

/** Props for a control that goes by its title, with the lines under it read afterwards. */
export function described(row: {
  title: string;
  detail?: string | null;
  detailsId: string;
}): Pick<TapProps, 'label' | 'accessibilityHint'> {
  return { label: row.title, accessibilityHint: row.detail ?? undefined };
}
