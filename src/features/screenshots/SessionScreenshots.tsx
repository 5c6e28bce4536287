import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { endOf } from '@/domain/sessions/timing';
import { useT } from '@/i18n/useT';
import type { Journal } from '@/journal/journal';
import { openDeviceImages } from '@/platform/screenshots';
import type { DeviceImage, ImageAccess } from '@/platform/screenshots/DeviceImages';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/states';
import type { FieldsProps } from '../sessions/form/fields';
import { useCommand } from '../shell/useCommand';
import { useRead } from '../shell/useRead';
import { OfferedImages } from './OfferedImages';

interface Search {
  from: number | null;
  to: number | null;
  /** Changes with each answer to the system's question, so that the search is made again. */
  answeredAt: number;
}

async function search(
  _: Journal,
  { from, to }: Search,
): Promise<{ access: ImageAccess; images: DeviceImage[] } | null> {
  const library = openDeviceImages();
  if (!library || from === null || to === null) return null;
  try {
    const access = await library.access();
    const readable = access === 'all' || access === 'limited';
    return { access, images: readable ? await library.takenBetween(from, to) : [] };
  } catch {
    // A photo library that fails must not take the form down with it.
    return null;
  }
}

/** The phone's own images from the time of the session. Access is asked for only on a tap. */
export function SessionScreenshots({ draft, change }: FieldsProps): ReactNode {
  const words = useT().phone.screenshots;
  const run = useCommand();
  const [answeredAt, setAnsweredAt] = useState(0);
  const found = useRead(search, {
    from: draft.timing.startedAt,
    to: endOf(draft.timing),
    answeredAt,
  });
  if (!found) return null;
  const ask = (): unknown =>
    run(async ({ clock }) => {
      await openDeviceImages()?.askAccess();
      setAnsweredAt(clock.now());
    });
  const { access, images } = found;
  return (
    <>
      {images.length > 0 && <OfferedImages images={images} draft={draft} change={change} />}
      {access === 'askable' && <Button icon="search" label={words.find} onPress={ask} />}
      {(access === 'limited' || access === 'denied') && (
        <Notice text={words[access]}>
          <Button label={words.openSettings} onPress={() => run(() => Linking.openSettings())} />
        </Notice>
      )}
    </>
  );
}
