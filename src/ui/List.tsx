import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { createContext, use, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { StyleSheet } from 'react-native';
import { tabsDownwards } from '@/platform/keys';
import { Divider } from './Row';
import { Loading } from './states';
import { space } from './tokens';

export interface Paged<T> {
  /** Undefined until the first page has come, so that loading never looks like empty. */
  items: T[] | undefined;
  more?: () => void;
}

export interface ListProps<T> extends Omit<
  FlashListProps<T>,
  'data' | 'renderItem' | 'ListEmptyComponent' | 'ListHeaderComponent'
> {
  pages: Paged<T>;
  row: (item: T, index: number) => ReactNode;
  header?: ReactNode;
  empty?: ReactNode;
  /** Without padding of its own, for a list in a sheet. */
  flush?: boolean;
}

/**
 * True where everything measures zero, as in a browser's covered screen. A list that went on there
 * would draw all of its rows and lose its place.
 */
export const Collapsed = createContext(false);

/** A recycled list that asks for the next page as it nears the end. */
export function List<T>({ pages, row, header, empty, flush, ...props }: ListProps<T>): ReactNode {
  const collapsed = use(Collapsed);
  if (!pages.items) return <Loading />;
  return (
    <Freeze freeze={collapsed}>
      <FlashList
        data={pages.items}
        renderItem={({ item, index }) => <>{row(item, index)}</>}
        ListHeaderComponent={<>{header}</>}
        ListEmptyComponent={<>{empty}</>}
        ItemSeparatorComponent={Divider}
        onEndReached={pages.more}
        onEndReachedThreshold={1}
        drawDistance={250}
        // By default the first screenful is drawn two rows at a time, with a layout after each two.
        overrideProps={{ initialDrawBatchSize: 12 }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={flush ? undefined : styles.content}
        tabIndex={0}
        {...tabsDownwards}
        {...props}
      />
    </Freeze>
  );
}

const styles = StyleSheet.create({ content: { padding: space.m } });
