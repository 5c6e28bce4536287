import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { described } from './described';
import { frame } from './frame';
import { Icon } from './Icon';
import { Inline, Stack } from './layout';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { useTextRoom } from './TextRoom';
import { colours, sizes, space } from './tokens';

export interface RowProps extends Pick<TapProps, 'testID' | 'role' | 'aria-checked'> {
  title: string;
  detail?: string | null;
  lead?: ReactNode;
  /** By default an arrow, when the row can be pressed. */
  trail?: ReactNode;
  onPress?: () => unknown;
  /** What a screen reader says instead of the row's text. */
  spoken?: string;
  /** More lines under the detail. */
  children?: ReactNode;
}

/** A line of a list or a menu. */
export function Row({
  title,
  detail,
  lead,
  trail,
  onPress,
  spoken,
  children,
  ...props
}: RowProps): ReactNode {
  const { cramped } = useTextRoom();
  const id = useId();
  const byTitle = spoken === title;
  const details = Boolean(detail || children) && (
    <Stack gap="none" fill={cramped} {...(byTitle && { id, 'aria-hidden': true })}>
      {Boolean(detail) && (
        <Text variant="small" colour="muted">
          {detail}
        </Text>
      )}
      {children}
    </Stack>
  );
  const content = cramped ? (
    <Inline style={[styles.row, styles.wrapped]}>
      {lead}
      <Text variant="strong" style={styles.title}>
        {title}
      </Text>
      {details}
      {trail}
    </Inline>
  ) : (
    <Inline gap="m" style={styles.row}>
      {lead}
      <Stack gap="none" fill>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {details}
      </Stack>
      {trail === undefined ? onPress && <Icon name="forward" colour="hint" scale={1.5} /> : trail}
    </Inline>
  );
  return onPress ? (
    <Tap
      {...props}
      label={spoken ?? null}
      {...(byTitle && described({ title, detail, detailsId: id }))}
      onPress={onPress}
    >
      {content}
    </Tap>
  ) : (
    <View {...props}>{content}</View>
  );
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

export interface ToggleProps extends Pick<RowProps, 'detail' | 'lead'> {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function Toggle({ label, value, onChange, ...row }: ToggleProps): ReactNode {
  const lever = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.knob, value && styles.knobOn]} />
    </View>
  );
  return (
    <Row
      {...row}
      title={label}
      spoken={label}
      role="switch"
      aria-checked={value}
      trail={lever}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 6 },
  wrapped: { rowGap: 0, alignContent: 'center' },
  title: { flexGrow: 1, flexBasis: '66%' },
  divider: { height: sizes.pixel, backgroundColor: colours.panel },
  track: {
    ...frame({ fill: colours.sunken, edge: colours.lineStrong }),
    width: 40,
    padding: sizes.pixel,
  },
  trackOn: { ...frame({ fill: colours.timber, edge: colours.amber }), alignItems: 'flex-end' },
  knob: { width: space.l, height: space.l, backgroundColor: colours.lineStrong },
  knobOn: { backgroundColor: colours.amber },
});
