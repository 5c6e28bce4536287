import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { EmblemName } from '@/art/emblems';
import { useT } from '@/i18n/useT';
import { onUndoKey } from '@/platform/keys';
import { Button, IconButton } from './Button';
import { Floating } from './Floating';
import { frames } from './frame';
import { Emblem, Icon } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';
import { space } from './tokens';

export interface Toast {
  text: string;
  emblem?: EmblemName;
  /** A failure. It stays until it is closed. */
  problem?: boolean;
  undo?: () => unknown;
}

const SHOWN_MS = 4000;
const SHOWN_WITH_UNDO_MS = 10_000;

const ShowToast = createContext<(toast: Toast) => void>(() => undefined);

export function useToast(): (toast: Toast) => void {
  return use(ShowToast);
}

function ToastView({ toast, onClose }: { toast: Toast; onClose: () => void }): ReactNode {
  const t = useT();
  const { text, emblem, problem, undo } = toast;
  const takeBack = (): unknown => {
    onClose();
    return undo?.();
  };
  const onKey = useEffectEvent(takeBack);
  useEffect(() => undo && onUndoKey(() => onKey()), [undo]);
  return (
    <Floating above={ABOVE_FOOTER}>
      <Inline
        role={problem ? 'alert' : 'status'}
        style={[problem ? frames.wellWrong : frames.timber, styles.toast]}
      >
        {emblem && <Emblem name={emblem} />}
        {problem && <Icon name="warning" colour="danger" />}
        <Text variant="small" fill style={styles.text}>
          {text}
        </Text>
        {undo && <Button look="quiet" label={t.common.undo} onPress={takeBack} />}
        <IconButton icon="close" colour="muted" label={t.common.close} onPress={onClose} />
      </Inline>
    </Floating>
  );
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    if (toast.problem) return;
    const timeout = setTimeout(() => setToast(null), toast.undo ? SHOWN_WITH_UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timeout);
  }, [toast]);
  return (
    <ShowToast value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onClose={() => setToast(null)} />}
    </ShowToast>
  );
}

/** Clear of the tabs, of a bar over them and of a form's Save button. */
const ABOVE_FOOTER = 176;

const styles = StyleSheet.create({
  toast: { paddingLeft: space.m },
  text: { paddingVertical: space.s },
});
