import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Picture } from '@/ui/picture';
import type { PictureProps } from '@/ui/picture/PictureProps';
import { useJournal } from '../shell/useJournal';

/** A picture from the file store, which fills its parent. A missing file shows as nothing, and breaks no screen. */
export function StoredImage({
  path,
  ...props
}: { path: string } & Omit<PictureProps, 'uri'>): ReactNode {
  const { files } = useJournal();
  const { data: uri } = useQuery({
    queryKey: ['picture', path],
    queryFn: () => files.uri(path),
    staleTime: 'static',
    throwOnError: false,
  });
  return <Picture {...props} uri={uri} />;
}
