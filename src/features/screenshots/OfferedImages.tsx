import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoredPicture } from '@/domain/photos/picture';
import { timeOfDayAt } from '@/domain/time/days';
import { useT } from '@/i18n/useT';
import { takeInPhoto } from '@/journal/photos/pictureFiles';
import type { DeviceImage } from '@/platform/screenshots/DeviceImages';
import { Caption } from '@/ui/Chip';
import { frames } from '@/ui/frame';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/states';
import { Tap } from '@/ui/Tap';
import { colours, space } from '@/ui/tokens';
import { useTakeIn } from '../photos/useTakeIn';
import type { FieldsProps } from '../sessions/form/fields';

const SIDE = 88;

/** None is chosen for the user. A tap copies one into the session, and another takes it out. */
export function OfferedImages({
  images,
  draft,
  change,
}: FieldsProps & { images: DeviceImage[] }): ReactNode {
  const t = useT();
  const { take, busy, hint } = useTakeIn(takeInPhoto);
  const [copies, setCopies] = useState<Record<string, string>>({});
  // A form that is opened again knows its earlier copies only by their time.
  const copyOf = ({ uri, takenAt }: DeviceImage): StoredPicture | undefined =>
    draft.photos.find(({ path, takenAt: copyTakenAt }) =>
      Object.values(copies).includes(path) ? copies[uri] === path : copyTakenAt === takenAt,
    );

  const toggle = async (image: DeviceImage): Promise<void> => {
    const chosen = copyOf(image);
    if (chosen) return change(({ photos }) => ({ photos: photos.filter((it) => it !== chosen) }));
    const found = { ...image, origin: image.isScreenshot ? 'screenshot' : 'gallery' } as const;
    const [copy] = await take(Promise.resolve({ kind: 'picked', pictures: [found] }));
    if (!copy) return;
    setCopies((known) => ({ ...known, [image.uri]: copy.path }));
    change(({ photos }) => ({ photos: [...photos, copy] }));
  };

  const offer = (image: DeviceImage): ReactNode => {
    const chosen = copyOf(image) !== undefined;
    const time = t.format.time(timeOfDayAt(image.takenAt, draft.timing.utcOffset));
    return (
      <Tap
        role="checkbox"
        aria-checked={chosen}
        label={t.phone.screenshots.image(time, image.isScreenshot)}
        disabled={busy}
        onPress={() => toggle(image)}
      >
        <View style={chosen ? frames.lit : frames.panel}>
          <Image source={image.uri} recyclingKey={image.uri} style={styles.image} />
          {chosen && (
            <View style={styles.tick}>
              <Icon name="check" colour="onAmber" scale={1.5} />
            </View>
          )}
        </View>
      </Tap>
    );
  };
  return (
    <Stack gap="xs">
      <Caption>{t.phone.screenshots.title}</Caption>
      <FlashList
        horizontal
        data={images}
        keyExtractor={({ uri }) => uri}
        renderItem={({ item }) => <>{offer(item)}</>}
        keyboardShouldPersistTaps="handled"
      />
      {hint && <Notice tone="problem" text={hint} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  image: { width: SIDE, height: SIDE },
  tick: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: space.xs,
    backgroundColor: colours.amber,
  },
});
