import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useT } from '@/i18n/useT';
import { listPhotos, type AlbumPhoto } from '@/journal/photos/album';
import { Button, IconButton } from '@/ui/Button';
import { Chips } from '@/ui/Chip';
import { Stack } from '@/ui/layout';
import { List } from '@/ui/List';
import { EmptyState } from '@/ui/states';
import { sizes, space } from '@/ui/tokens';
import { GameFilter } from '../games/GameFilter';
import type { ScreenProps } from '../shell/routes';
import { Screen } from '../shell/Screen';
import { useGo } from '../shell/useGo';
import { useToday } from '../shell/useJournal';
import { usePages } from '../shell/useRead';
import { useDeletePhoto } from './PhotoStrip';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';

export function AlbumScreen({ route }: ScreenProps<'album'>): ReactNode {
  const t = useT();
  const go = useGo();
  const today = useToday();
  const remove = useDeletePhoto();
  const [game, setGame] = useState(route.params?.game);
  const [index, setIndex] = useState<number | null>(null);
  const pages = usePages(listPhotos, game ?? null);
  const photos = pages.items ?? [];
  const caption = (photo: AlbumPhoto): string =>
    `${photo.gameTitle} · ${t.format.day(photo.day, today)}`;
  const show = (at: number | null): void => {
    setIndex(at);
    if (at === photos.length - 1) pages.more?.();
  };
  const openSession = (id: string): void => {
    setIndex(null);
    go.to('session', { id });
  };
  return (
    <Screen layout="list" title={t.shell.more.album}>
      <List
        pages={pages}
        numColumns={useWindowDimensions().width < sizes.column ? 3 : 4}
        ItemSeparatorComponent={null}
        keyExtractor={(photo) => photo.path}
        header={
          (game !== undefined || photos.length > 0) && (
            <Stack style={{ paddingBottom: space.s }}>
              <Chips bare label={t.sessions.filters}>
                <GameFilter value={game} onChange={setGame} />
              </Chips>
            </Stack>
          )
        }
        empty={
          <EmptyState emblem="album" {...t.photos.empty}>
            <Button
              label={game ? t.photos.openGame : t.sessions.chooseGame}
              onPress={() => (game ? go.to('game', { id: game }) : go.to('games'))}
            />
          </EmptyState>
        }
        row={(photo, at) => (
          <Thumbnail path={photo.thumbPath} label={caption(photo)} onPress={() => show(at)} />
        )}
      />
      {index !== null && (
        <PhotoViewer
          photos={photos}
          index={index}
          onIndex={show}
          caption={caption}
          onDelete={remove}
          actions={({ sessionId }) =>
            sessionId && (
              <IconButton
                framed
                icon="note"
                label={t.photos.openSession}
                onPress={() => openSession(sessionId)}
              />
            )
          }
        />
      )}
    </Screen>
  );
}
