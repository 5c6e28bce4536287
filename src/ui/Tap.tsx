import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { keyPresses } from '@/platform/keys';
import { sizes } from './tokens';

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. Null lets it read the text inside. */
  label: string | null;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be pressed: big enough for a thumb, and it sinks by a pixel. */
export function Tap({
  label,
  onPress,
  style,
  role = 'button',
  disabled,
  ...props
}: TapProps): ReactNode {
  const press = (): void => void onPress();
  return (
    <Pressable
      {...props}
      {...(role !== 'button' && !disabled && keyPresses(press))}
      role={role}
      aria-label={label ?? undefined}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.tap,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tap: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' },
  pressed: { opacity: 0.8, transform: [{ translateY: sizes.pixel }] },
  disabled: { opacity: 0.45 },
});
