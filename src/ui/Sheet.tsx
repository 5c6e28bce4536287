import { useEffect, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/i18n/useT';
import { unfocusable } from '@/platform/keys';
import { focusFront } from '@/platform/keys/focus';
import { IconButton } from './Button';
import { frame } from './frame';
import { Inline } from './layout';
import { Text } from './Text';
import { TextRoom } from './TextRoom';
import { colours, sizes, space } from './tokens';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Takes the full height and leaves scrolling to a list inside. */
  tall?: boolean;
  /** In the middle of the screen, as a question, and not at the thumb. */
  centred?: boolean;
  footer?: ReactNode;
  testID?: string;
  children?: ReactNode;
}

/** Over the screen for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  tall,
  centred,
  footer,
  testID,
  children,
}: SheetProps): ReactNode {
  const t = useT();
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width > sizes.column;
  // A modal forgets who opened it when a field inside takes the focus at once.
  useEffect(() => focusFront, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable {...unfocusable} aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.stage,
            { marginTop: insets.top + space.xl, marginBottom: insets.bottom + space.xs },
            (centred || wide) && styles.centred,
          ]}
        >
          {/* A sheet that is opened from a bar has room for large text. */}
          <TextRoom>
            <View testID={testID} style={[styles.sheet, tall && styles.tall]}>
              <Inline style={styles.header}>
                <Text variant="heading" colour="amber" role="heading" aria-level={2} fill>
                  {title}
                </Text>
                <IconButton icon="close" colour="muted" label={t.common.close} onPress={onClose} />
              </Inline>
              {tall ? (
                <View style={[styles.content, styles.list]}>{children}</View>
              ) : (
                <ScrollView
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  style={styles.scroll}
                  contentContainerStyle={styles.content}
                >
                  {children}
                </ScrollView>
              )}
              {footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </TextRoom>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  stage: {
    flex: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.xs,
    pointerEvents: 'box-none',
  },
  centred: { justifyContent: 'center' },
  sheet: {
    ...frame({
      fill: colours.ground,
      edge: colours.timberLight,
      light: colours.timber,
      shade: colours.timber,
    }),
    flexShrink: 1,
  },
  tall: { flex: 1, maxHeight: 720 },
  header: { paddingLeft: space.m, paddingVertical: space.xs },
  scroll: { flexGrow: 0 },
  content: { gap: space.m, paddingHorizontal: space.m, paddingBottom: space.m },
  list: { flex: 1, paddingBottom: 0 },
  footer: { gap: space.xs, paddingHorizontal: space.m, paddingBottom: space.m },
});
