import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COVER_SIZE, drawCover } from '@/art/covers/cover';
import type { GameLabel } from '@/journal/games/gameChoices';
import { PixelArt } from '@/ui/PixelArt';
import { colours, sizes } from '@/ui/tokens';
import { StoredImage } from '../photos/StoredImage';

function DrawnCover({
  title,
  kind,
  size,
}: Pick<GameLabel, 'title' | 'kind'> & { size: number }): ReactNode {
  return (
    <PixelArt
      grid={useMemo(() => drawCover(title, kind), [title, kind])}
      scale={size / COVER_SIZE}
    />
  );
}

/** The game's own cover, or one drawn from its title. A size that 24 divides keeps the pixels whole. */
export function GameCover({
  game,
  size,
}: {
  game: Omit<GameLabel, 'id'>;
  size: number;
}): ReactNode {
  return (
    <View style={[styles.box, { width: size, height: size }]}>
      {game.coverPath ? (
        <StoredImage path={game.coverPath} />
      ) : (
        <DrawnCover title={game.title} kind={game.kind} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    backgroundColor: colours.panel,
    boxShadow: `0px 0px 0px ${sizes.pixel}px ${colours.outline}`,
    margin: sizes.pixel,
  },
});
