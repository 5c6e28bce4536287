import { useState, type ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { findGame } from '@/journal/games/gameChoices';
import { FilterChip } from '@/ui/FilterChip';
import { useRead } from '../shell/useRead';
import { GamePicker } from './GamePicker';

export function GameFilter({
  value,
  onChange,
}: {
  value: string | undefined;
  onChange: (gameId: string | undefined) => void;
}): ReactNode {
  const t = useT();
  const [picking, setPicking] = useState(false);
  const title = useRead(findGame, value ?? '')?.title;
  return (
    <>
      <FilterChip
        label={t.games.game}
        chosen={value && (title ?? '…')}
        onOpen={() => setPicking(true)}
        onRemove={() => onChange(undefined)}
      />
      {picking && <GamePicker onPick={onChange} onClose={() => setPicking(false)} />}
    </>
  );
}
