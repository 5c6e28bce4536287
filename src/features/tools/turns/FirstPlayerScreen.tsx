import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { runOfTheLight, type Hop } from '@/domain/tools/firstPlayer';
import type { Table } from '@/domain/tools/table';
import { useT } from '@/i18n/useT';
import { pickFirstPlayer } from '@/journal/tools/turns';
import { feel } from '@/platform/haptics';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Emblem } from '@/ui/Icon';
import { Inline, Panel } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useCommand } from '../../shell/useCommand';
import { useOnce } from '../../shell/useOnce';
import { AtTheTable, type TableToolProps } from '../AtTheTable';
import { ToolScreen } from '../ToolScreen';
import { useCountdown } from '../useCountdown';
import { useShortScreen } from '../useShortScreen';
import { LargeName } from './LargeName';

function FirstPlayer({ title, table, sitters, seating, offers }: TableToolProps): ReactNode {
  const words = useT().tools.first;
  const short = useShortScreen();
  const run = useCommand();
  const [drawn, setDrawn] = useState<{ seats: Table['seats']; hops: Hop[] } | null>(null);
  const light = useCountdown(() => feel('fanfare'));
  const pick = useOnce(async () => {
    const first = await run(pickFirstPlayer, sitters.length);
    if (!first) return;
    const hops = runOfTheLight(sitters.length, first.value);
    setDrawn({ seats: table.seats, hops });
    light.start(hops.map((hop) => hop.restMs));
  });

  // A draw holds only for the company that it was made among.
  const lit =
    drawn?.seats === table.seats ? drawn.hops.at(-Math.max(1, light.left))?.seat : undefined;
  const who = sitters[lit ?? -1];
  const settled = who !== undefined && light.left === 0;
  const enough = sitters.length > 1;
  return (
    <ToolScreen
      title={title}
      drawing={drawn}
      actions={seating}
      footer={
        <Button
          big
          look="primary"
          label={settled ? words.again : words.pick}
          disabled={!enough || light.left > 0}
          onPress={pick}
        />
      }
    >
      <Panel
        look={settled ? 'lit' : 'timber'}
        aria-live={light.left > 0 ? 'off' : 'polite'}
        align="center"
        justify="center"
        style={styles.stage}
      >
        <Text variant="heading" colour={settled ? 'good' : 'muted'} align="center">
          {settled ? words.firstMove : who ? '…' : enough ? words.fair : words.tooFew}
        </Text>
        {who ? (
          <Avatar {...who} size={short ? 56 : settled ? 96 : 72} />
        ) : (
          <Emblem name="firstPlayer" scale={short ? 3 : 6} />
        )}
        {who && (
          <View testID={settled ? 'first-player' : undefined} style={styles.name}>
            <LargeName name={who.name} colour="amberLight" />
          </View>
        )}
      </Panel>
      <Inline wrap gap="xs" justify="center" align="stretch">
        {sitters.map((sitter, seat) => (
          <Panel
            key={seat}
            look={seat === lit ? 'amber' : 'panel'}
            align="center"
            gap="xs"
            style={styles.seat}
          >
            <Avatar {...sitter} />
            <Text variant="small" colour={seat === lit ? 'onAmber' : 'text'} numberOfLines={1}>
              {sitter.name}
            </Text>
          </Panel>
        ))}
      </Inline>
      {offers}
    </ToolScreen>
  );
}

export function FirstPlayerScreen(): ReactNode {
  return <AtTheTable title={useT().tools.names.firstPlayer} tool={FirstPlayer} />;
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
  name: { alignSelf: 'stretch' },
  seat: { minWidth: 76, maxWidth: '45%', paddingHorizontal: space.xs, paddingVertical: space.xs },
});
