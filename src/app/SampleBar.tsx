import type { ReactNode } from 'react';
import { useSample } from '@/features/shell/sample';
import { useT } from '@/i18n/useT';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { colours, space } from '@/ui/tokens';

/** Always in sight while the sample is shown, so that nobody logs real play into it. */
export function SampleBar(): ReactNode {
  const { sample } = useT().backup;
  const { shown, show } = useSample();
  if (!shown) return null;
  return (
    <Inline testID="sample-bar" style={{ backgroundColor: colours.raised, paddingLeft: space.m }}>
      <Text variant="small" fill>
        {sample.banner}
      </Text>
      <Button look="quiet" label={sample.leave} onPress={() => show(false)} />
    </Inline>
  );
}
