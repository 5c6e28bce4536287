import type { ReactNode } from 'react';
import { stageOf } from '@/domain/creatures/growth';
import type { SpeciesId } from '@/domain/creatures/speciesIds';
import { useT } from '@/i18n/useT';
import type { Resident } from '@/journal/creatures/residents';
import { Emblem } from '@/ui/Icon';
import { Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { CreatureSprite } from './CreatureSprite';

export interface ResidentPickerProps {
  title: string;
  text: string;
  residents: readonly Resident[];
  onPick: (species: SpeciesId) => unknown;
  onClose: () => void;
}

/** Residents with their activities, for choosing who sits by the fire. */
export function ResidentPicker({
  title,
  text,
  residents,
  onPick,
  onClose,
}: ResidentPickerProps): ReactNode {
  const t = useT();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text colour="muted">{text}</Text>
      <Stack gap="none">
        {residents.map(({ speciesId, xp, fireSeat }) => (
          <Row
            key={speciesId}
            title={t.species[speciesId].name}
            detail={t.species[speciesId].activity}
            lead={<CreatureSprite still species={speciesId} stage={stageOf(xp)} scale={2} />}
            trail={fireSeat !== null && <Emblem name="fire" label={t.tavern.fire.byTheFire} />}
            onPress={() => {
              onPick(speciesId);
              onClose();
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
