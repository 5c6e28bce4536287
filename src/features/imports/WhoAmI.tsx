import { useMemo, useState, type ReactNode } from 'react';
import type { OutsidePlayer, Reading } from '@/domain/imports/reading';
import { ME } from '@/domain/players/player';
import { fold } from '@/domain/text/fold';
import { useT } from '@/i18n/useT';
import { Choice } from '@/ui/Chip';
import { SearchField } from '@/ui/Field';
import { Row } from '@/ui/Row';

const OFFERED = 6;
const NOBODY = '';

function mostSeenFirst({ players, plays }: Reading): OutsidePlayer[] {
  const seen = new Map<string | null, number>();
  for (const { seats } of plays) {
    for (const { playerId } of seats) seen.set(playerId, (seen.get(playerId) ?? 0) + 1);
  }
  return [...players].sort((a, b) => (seen.get(b.id) ?? 0) - (seen.get(a.id) ?? 0));
}

interface WhoAmIProps {
  reading: Reading;
  me: string | null | undefined;
  onMe: (me: string | null) => void;
}

export function WhoAmI({ reading, me, onMe }: WhoAmIProps): ReactNode {
  const t = useT();
  const [search, setSearch] = useState('');
  const [asking, setAsking] = useState(false);
  const players = useMemo(() => mostSeenFirst(reading), [reading]);
  // A sheet that says "Me" leaves nothing to ask.
  if (reading.me === ME) return null;
  const named = players.find(({ id }) => id === me);
  if (named && !asking)
    return (
      <Row
        title={t.imports.youAre(named.name)}
        detail={t.imports.notMe}
        onPress={() => setAsking(true)}
      />
    );
  const pick = (id: string): void => {
    setAsking(true);
    onMe(id === NOBODY ? null : id);
  };
  const found = players.filter(({ name }) => fold(name).includes(fold(search))).slice(0, OFFERED);
  const offered = [...new Set([...found, ...players.filter(({ id }) => id === me)])];
  return (
    <>
      <Choice
        label={t.imports.whoAmI}
        options={[
          ...offered.map(({ id, name }) => ({ value: id, label: name })),
          { value: NOBODY, label: t.imports.noneOfThem },
        ]}
        value={me === null ? NOBODY : me}
        onChange={pick}
      />
      {players.length > OFFERED && (
        <SearchField label={t.imports.findMe} value={search} onChange={setSearch} />
      )}
    </>
  );
}
