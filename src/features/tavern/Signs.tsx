import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { EmblemName } from '@/art/emblems';
import { useT } from '@/i18n/useT';
import { frames } from '@/ui/frame';
import { Emblem } from '@/ui/Icon';
import { Inline } from '@/ui/layout';
import { Tap, type TapProps } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useGo } from '../shell/useGo';

const ROOM_FOR_EMBLEMS = 360;

type SignProps = Omit<TapProps, 'children'> & {
  emblem: EmblemName | null;
  text: string;
  lit?: boolean;
};

function Sign({ emblem, text, lit, ...tap }: SignProps): ReactNode {
  return (
    <Tap {...tap}>
      <Inline gap="xs" justify="center" style={[lit ? frames.lit : frames.timber, styles.face]}>
        {emblem && <Emblem name={emblem} scale={1.5} />}
        <Text variant="label" colour="amberLight" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      </Inline>
    </Tap>
  );
}

export function GoldSign({ gold }: { gold: number }): ReactNode {
  const t = useT();
  const go = useGo();
  return (
    <Sign
      testID="gold"
      emblem="coin"
      text={t.format.number(gold)}
      label={t.common.gold(gold)}
      onPress={() => go.to('gold')}
    />
  );
}

export function Signposts({ toClaim }: { toClaim: boolean }): ReactNode {
  const roomy = useWindowDimensions().width >= ROOM_FOR_EMBLEMS;
  const { signs } = useT().tavern;
  const go = useGo();
  return (
    <Inline gap="none">
      {(['bestiary', 'quests', 'shop'] as const).map((route) => (
        <Sign
          key={route}
          emblem={roomy ? route : null}
          text={signs[route]}
          lit={toClaim && route === 'quests'}
          label={signs[route]}
          onPress={() => go.to(route)}
          style={styles.post}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 36, paddingHorizontal: space.xs },
  post: { flexGrow: 1, flexShrink: 1 },
});
