import { memo, useState, type ReactNode } from 'react';
import { describeRoll } from '@/domain/tools/dice';
import { useT } from '@/i18n/useT';
import { clearRolls, type StoredRoll } from '@/journal/tools/rolls';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useCommand } from '../../shell/useCommand';

export const RollHistory = memo(function RollHistory({
  rolls,
}: {
  rolls: StoredRoll[];
}): ReactNode {
  const t = useT();
  const run = useCommand();
  const [asking, setAsking] = useState(false);
  const words = t.tools.dice;
  const clear = <Button look="quiet" label={t.common.clear} onPress={() => setAsking(true)} />;
  return (
    <Section title={words.history} action={rolls.length > 0 && clear}>
      {rolls.length === 0 && <Text colour="muted">{words.noRolls}</Text>}
      {rolls.map((roll, age) => (
        <Text
          key={roll.id}
          testID="roll"
          variant={age ? 'body' : 'strong'}
          colour={age ? 'muted' : 'text'}
        >
          {describeRoll(roll)}
        </Text>
      ))}
      {asking && (
        <Dialog
          danger
          title={words.history}
          text={words.clearQuestion}
          action={t.common.clear}
          onConfirm={() => run(clearRolls)}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
});
