import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cosmeticArt } from '@/art/cosmetics';
import { gridSize } from '@/art/pixels';
import { cosmeticAt, LEVEL_GOLD, levelsFilled, SEASON_LEVELS } from '@/domain/seasons/season';
import { useT } from '@/i18n/useT';
import type { Season } from '@/journal/seasons/seasons';
import { frames } from '@/ui/frame';
import { Emblem, Icon } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/layout';
import { PixelArt } from '@/ui/PixelArt';
import { Text } from '@/ui/Text';

const A_ROW = 5;

function Step({ season, level }: { season: Season; level: number }): ReactNode {
  const t = useT();
  const cosmetic = cosmeticAt(season.firstDay, level);
  const claimed = level <= season.claimedLevels;
  const art = cosmetic && cosmeticArt[cosmetic];
  const reward = [
    t.common.gold(LEVEL_GOLD),
    cosmetic && t.shop.names[cosmetic],
    claimed && t.progress.quests.claimed,
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={t.progress.season.rewardAt(level, reward)}
      style={[
        frames[level > levelsFilled(season.xp) ? 'panel' : claimed ? 'timber' : 'lit'],
        styles.step,
        art && styles.prize,
      ]}
    >
      <View style={styles.art}>
        {art ? (
          <PixelArt grid={art} scale={gridSize(art).width > 32 ? 1 : art.length > 20 ? 1.5 : 2} />
        ) : claimed ? (
          <Icon name="check" colour="good" />
        ) : (
          <Emblem name="coin" scale={1.5} />
        )}
      </View>
      <Text variant="label" colour={claimed ? 'good' : 'muted'}>
        {level}
      </Text>
    </View>
  );
}

/** Five levels to a row, so that each row ends in a cosmetic. */
export function SeasonTrack({ season }: { season: Season }): ReactNode {
  return (
    <Stack gap="none">
      {Array.from({ length: SEASON_LEVELS / A_ROW }, (_, row) => (
        <Inline key={row} gap="none">
          {Array.from({ length: A_ROW }, (_, at) => (
            <Step key={at} season={season} level={row * A_ROW + at + 1} />
          ))}
        </Inline>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, alignItems: 'center' },
  prize: { flex: 1.6 },
  art: { height: 52, justifyContent: 'center' },
});
