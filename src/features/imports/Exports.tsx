import { useState, type ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { gameChoices } from '@/journal/games/gameChoices';
import { Emblem } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { GamePicker } from '../games/GamePicker';
import { useOnce } from '../shell/useOnce';
import { useRead } from '../shell/useRead';
import { useExports } from './useExports';

export function Exports(): ReactNode {
  const words = useT().imports;
  const { csv, chronicle } = useExports();
  const shareCsv = useOnce(csv);
  const [picking, setPicking] = useState(false);
  const someGame = useRead(gameChoices, '', { offset: 0, limit: 1 });
  if (!someGame?.length) return null;
  return (
    <Section title={words.out}>
      <Row
        title={words.sessionsCsv}
        detail={words.csvHint}
        lead={<Emblem name="export" />}
        onPress={() => shareCsv('sessions')}
      />
      <Row
        title={words.gamesCsv}
        detail={words.csvHint}
        lead={<Emblem name="games" />}
        onPress={() => shareCsv('games')}
      />
      <Row
        title={words.chronicle}
        detail={words.chronicleHint}
        lead={<Emblem name="journal" />}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <GamePicker title={words.chronicle} onPick={chronicle} onClose={() => setPicking(false)} />
      )}
    </Section>
  );
}
