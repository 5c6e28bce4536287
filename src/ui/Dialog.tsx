import type { ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { Button } from './Button';
import { Inline } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  text: string;
  /** The name of the button that goes ahead. */
  action: string;
  danger?: boolean;
  onConfirm: () => unknown;
  /** Called for either answer. */
  onClose: () => void;
  children?: ReactNode;
}

/** A question that is asked for as long as it is rendered. */
export function Dialog({
  title,
  text,
  action,
  danger,
  onConfirm,
  onClose,
  children,
}: DialogProps): ReactNode {
  const t = useT();
  const confirm = (): unknown => {
    onClose();
    return onConfirm();
  };
  const answers = (
    <Inline wrap gap="xs">
      <Button fill label={t.common.cancel} onPress={onClose} />
      <Button fill look={danger ? 'danger' : 'primary'} label={action} onPress={confirm} />
    </Inline>
  );
  return (
    <Sheet centred title={title} onClose={onClose} footer={answers}>
      <Text>{text}</Text>
      {children}
    </Sheet>
  );
}
