import type { ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { IconButton } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** Steps through periods. A side without a handler is at its end. */
export function Pager({
  name,
  onEarlier,
  onLater,
}: {
  name: string;
  onEarlier: (() => void) | null;
  onLater: (() => void) | null;
}): ReactNode {
  const t = useT();
  return (
    <Inline wrap={false}>
      <IconButton
        icon="back"
        colour="amber"
        label={t.stats.earlier}
        disabled={!onEarlier}
        onPress={() => onEarlier?.()}
      />
      <Text variant="strong" align="center" fill aria-live="polite">
        {name}
      </Text>
      <IconButton
        icon="forward"
        colour="amber"
        label={t.stats.later}
        disabled={!onLater}
        onPress={() => onLater?.()}
      />
    </Inline>
  );
}
