import { useState, type ReactNode } from 'react';
import type { SpeciesId } from '@/domain/creatures/speciesIds';
import { useT } from '@/i18n/useT';
import { fireSeats, seatByFire, type FireSeat } from '@/journal/creatures/fireSeats';
import { listResidents, type Resident } from '@/journal/creatures/residents';
import { Button } from '@/ui/Button';
import { Emblem } from '@/ui/Icon';
import { Inline, Panel } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useCommand } from '../shell/useCommand';
import { useRead } from '../shell/useRead';
import { ResidentPicker } from './ResidentPicker';

/** Seats a creature at once while a seat is free, and otherwise asks who gives theirs up. */
export function FireSeatPanel({ resident }: { resident: Resident }): ReactNode {
  const t = useT();
  const run = useCommand();
  const words = t.tavern.fire;
  const [choosing, setChoosing] = useState(false);
  const seated = useRead(listResidents)?.filter((it) => it.fireSeat !== null);
  const isSeated = resident.fireSeat !== null;
  const sitAt = (seat: FireSeat | null): unknown => run(seatByFire, resident.speciesId, seat);
  const seatOf = (species?: SpeciesId): FireSeat | undefined =>
    fireSeats.find((seat) => seated?.find((it) => it.fireSeat === seat)?.speciesId === species);
  const freeSeat = seatOf(undefined);
  return (
    <Panel look={isSeated ? 'lit' : 'panel'}>
      <Inline gap="m">
        <Emblem name="fire" />
        <Text variant="small" fill>
          {isSeated ? words.seated : words.standing}
        </Text>
      </Inline>
      {isSeated ? (
        <Button label={words.leave} onPress={() => sitAt(null)} />
      ) : (
        <Button
          look="primary"
          label={words.sit}
          disabled={!seated}
          onPress={() => (freeSeat ? sitAt(freeSeat) : setChoosing(true))}
        />
      )}
      {choosing && seated && (
        <ResidentPicker
          title={words.full}
          text={words.whoLeaves}
          residents={seated}
          onPick={(species) => sitAt(seatOf(species) ?? null)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Panel>
  );
}
