import type { ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { IconButton } from '@/ui/Button';
import { useGo } from '../shell/useGo';
import type { CardKind } from './subjects';

/** Leads from a screen to its own card. */
export function ShareButton({ card, subject }: { card: CardKind; subject: string }): ReactNode {
  const go = useGo();
  return (
    <IconButton
      icon="share"
      label={useT().common.share}
      onPress={() => go.to('share', { card, subject })}
    />
  );
}
