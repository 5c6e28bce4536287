import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useT } from '@/i18n/useT';
import { growsWithText } from '@/platform/page';
import { IconButton } from './Button';
import { Caption } from './Chip';
import { enlarged, mostGrowth } from './enlarged';
import { frames } from './frame';
import { Icon } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { colours, sizes, space } from './tokens';

export type FieldHandle = ComponentRef<typeof TextInput>;

export interface FieldProps extends Omit<TextInputProps, 'style' | 'onChange' | 'onChangeText'> {
  label: string;
  value: string;
  onChange: (text: string) => unknown;
  /** Leaves the label to screen readers. */
  bare?: boolean;
  error?: string | null;
  hint?: string;
  /** Shares the width of its row. */
  fill?: boolean;
  centred?: boolean;
  lead?: ReactNode;
  trail?: ReactNode;
  ref?: Ref<FieldHandle>;
}

export function Field({
  label,
  onChange,
  bare,
  error,
  hint,
  fill,
  centred,
  lead,
  trail,
  onFocus,
  onBlur,
  ref,
  ...input
}: FieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const most = mostGrowth(styles.input.fontSize);
  return (
    <Stack gap="xs" fill={fill}>
      {!bare && <Caption>{label}</Caption>}
      <View style={[frames[error ? 'wellWrong' : focused ? 'wellFocused' : 'well'], styles.well]}>
        {lead}
        <TextInput
          {...input}
          ref={ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          // iOS keeps a field in sight above the keyboard only if the field does not scroll itself.
          scrollEnabled={input.multiline ? false : undefined}
          maxFontSizeMultiplier={most}
          keyboardAppearance="dark"
          placeholderTextColor={colours.hint}
          selectionColor={colours.amberDeep}
          style={[
            styles.input,
            enlarged(styles.input, most),
            input.multiline && styles.multiline,
            centred && styles.centred,
          ]}
        />
        {trail}
      </View>
      {Boolean(error ?? hint) && (
        <Text
          variant="small"
          colour={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </Text>
      )}
    </Stack>
  );
}

export function SearchField(props: Omit<FieldProps, 'label'> & { label?: string }): ReactNode {
  const t = useT();
  const label = props.label ?? t.common.search;
  return (
    <Field
      placeholder={label}
      {...props}
      label={label}
      bare
      autoCorrect={false}
      enterKeyHint="search"
      lead={
        <View style={styles.lead}>
          <Icon name="search" colour="muted" scale={1.5} />
        </View>
      }
      trail={
        props.value !== '' && (
          <IconButton
            icon="close"
            colour="muted"
            label={t.common.clear}
            onPress={() => props.onChange('')}
          />
        )
      }
    />
  );
}

/** The number pads have no minus or plus, which scores need. These two do. */
const scoreKeys = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'phone-pad',
  default: 'default',
} as const);

/** For a score as `parseScore` reads it. */
export function ScoreField(props: FieldProps): ReactNode {
  return (
    <Field
      bare
      centred
      keyboardType={scoreKeys}
      autoCorrect={false}
      autoComplete="off"
      maxLength={200}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  well: { flexDirection: 'row', alignItems: 'center' },
  lead: { paddingLeft: space.s },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: space.s,
    paddingVertical: space.s,
    fontSize: 16,
    color: colours.text,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { ...growsWithText, minHeight: 88, textAlignVertical: 'top' },
  centred: { textAlign: 'center', fontWeight: '700', paddingHorizontal: space.xs },
});
