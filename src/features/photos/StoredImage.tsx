import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useJournal } from '../shell/useJournal';

/** A picture from the file store. A missing file shows as nothing, and breaks no screen. */
export function StoredImage({
  path,
  label,
  ...props
}: { path: string; label?: string } & Omit<ImageProps, 'source'>): ReactNode {
  const { files } = useJournal();
  const { data: uri } = useQuery({
    queryKey: ['picture', path],
    queryFn: () => files.uri(path),
    staleTime: 'static',
    throwOnError: false,
  });
  return (
    <Image
      {...props}
      source={uri ? { uri } : null}
      recyclingKey={path}
      accessibilityLabel={label ?? ''}
      cachePolicy="memory"
    />
  );
}
