import { useRef, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/i18n/useT';
import { useArrowKeys } from '@/platform/keys/arrows';
import { IconButton } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { colours, space } from '@/ui/tokens';
import { StoredImage } from './StoredImage';

const SWIPE = 48;

export interface PhotoViewerProps<T> {
  photos: readonly T[];
  index: number;
  /** Null closes it. */
  onIndex: (index: number | null) => void;
  caption?: (photo: T) => string;
  onDelete: (photo: T) => unknown;
  /** More buttons for the bottom bar. */
  actions?: (photo: T) => ReactNode;
}

export function PhotoViewer<T extends { path: string }>({
  photos,
  index,
  onIndex,
  caption,
  onDelete,
  actions,
}: PhotoViewerProps<T>): ReactNode {
  const t = useT();
  const { top, bottom } = useSafeAreaInsets();
  const touchedAt = useRef(0);
  const turn = (by: number): void => void (photos[index + by] && onIndex(index + by));
  useArrowKeys(turn);
  const photo = photos[index];
  if (!photo) return null;
  const close = (): void => onIndex(null);
  const name = caption?.(photo) ?? t.photos.photo(index + 1);
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={name} onRequestClose={close}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Inline style={styles.bar}>
          <Text variant="strong" numberOfLines={2} fill>
            {name}
          </Text>
          <IconButton icon="close" label={t.common.close} onPress={close} />
        </Inline>
        <View
          style={styles.fill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) => void (touchedAt.current = nativeEvent.pageX)}
          onResponderRelease={({ nativeEvent }) => {
            const moved = nativeEvent.pageX - touchedAt.current;
            if (Math.abs(moved) > SWIPE) turn(-Math.sign(moved));
          }}
        >
          <StoredImage path={photo.path} label={name} whole />
        </View>
        <Inline justify="space-between" style={styles.bar}>
          <IconButton
            framed
            icon="back"
            label={t.photos.previous}
            disabled={index === 0}
            onPress={() => turn(-1)}
          />
          <Inline>
            {actions?.(photo)}
            <IconButton
              framed
              icon="trash"
              colour="danger"
              label={t.common.delete}
              onPress={() => {
                close();
                return onDelete(photo);
              }}
            />
          </Inline>
          <IconButton
            framed
            icon="forward"
            label={t.photos.next}
            disabled={index === photos.length - 1}
            onPress={() => turn(1)}
          />
        </Inline>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colours.outline },
  fill: { flex: 1 },
  bar: { paddingHorizontal: space.m, paddingVertical: space.s },
});
