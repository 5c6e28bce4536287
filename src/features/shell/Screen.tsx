import { useRoute } from '@react-navigation/native';
import type { ComponentRef, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/i18n/useT';
import { IconButton } from '@/ui/Button';
import { column, Inline } from '@/ui/layout';
import { EmptyState, Loading } from '@/ui/states';
import { Text } from '@/ui/Text';
import { BarText } from '@/ui/TextRoom';
import { colours, sizes, space } from '@/ui/tokens';
import { isTab } from './routes';
import { useGo } from './useGo';
import { usePageTitle } from './usePageTitle';

export type Scroller = ComponentRef<typeof ScrollView>;

export interface ScreenFrameProps {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  /** `list` leaves scrolling and padding to a `List` inside. `full` also takes the whole width. */
  layout?: 'scroll' | 'list' | 'full';
  scroller?: Ref<Scroller>;
  children?: ReactNode;
}

/** The timber header, the content in a column, and a footer. */
export function Screen({
  title,
  actions,
  footer,
  layout = 'scroll',
  scroller,
  children,
}: ScreenFrameProps): ReactNode {
  const t = useT();
  const go = useGo();
  const atRoot = isTab(useRoute().name);
  const { top } = useSafeAreaInsets();
  usePageTitle(title);
  return (
    <View role="main" style={styles.screen}>
      <View style={[styles.beam, { paddingTop: top }]}>
        <BarText>
          <Inline gap="none" style={[column, styles.header, atRoot && styles.rootHeader]}>
            {!atRoot && (
              <IconButton icon="back" colour="amber" label={t.common.back} onPress={go.back} />
            )}
            <Text
              variant={atRoot ? 'display' : 'heading'}
              colour="amberLight"
              role="heading"
              aria-level={1}
              numberOfLines={1}
              fill
              style={styles.title}
            >
              {title}
            </Text>
            {actions}
          </Inline>
        </BarText>
      </View>
      {layout === 'scroll' ? (
        <ScrollView
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.screen, layout === 'list' && column]}>{children}</View>
      )}
      {footer && (
        <View style={styles.footer}>
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

/** What a screen shows while its record is being read (undefined), or when there is none (null). */
export function PendingScreen({
  title,
  record,
}: {
  title: string;
  record: null | undefined;
}): ReactNode {
  const t = useT();
  return (
    <Screen title={title}>
      {record === null ? <EmptyState emblem="journal" {...t.shell.gone} /> : <Loading />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.ground },
  beam: {
    backgroundColor: colours.timber,
    borderBottomWidth: sizes.pixel,
    borderColor: colours.timberLight,
    boxShadow: `0px ${sizes.pixel}px 0px 0px ${colours.outline}`,
    zIndex: 1,
  },
  header: { minHeight: 52, paddingHorizontal: space.xs },
  rootHeader: { paddingLeft: space.l },
  title: { paddingTop: sizes.pixel },
  content: { flexGrow: 1, gap: space.l, padding: space.m },
  footer: { borderTopWidth: sizes.pixel, borderColor: colours.panel },
  footerContent: { gap: space.xs, paddingHorizontal: space.m, paddingVertical: 6 },
});
