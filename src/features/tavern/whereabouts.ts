import type { Point } from '@/art/room/canvas';
import type { RoomLayout } from '@/art/room/layout';
import { STARTER } from '@/domain/creatures/speciesIds';
import type { Resident } from '@/journal/creatures/residents';

/** Those who have yet to be greeted, the first of whom stands in the doorway. */
export function newcomers(residents: readonly Resident[]): Resident[] {
  return residents.filter((it) => !it.greeted && it.speciesId !== STARTER);
}

/**
 * Where each resident stands, the furthest from the viewer first. A spot belongs to its resident
 * even while that one sits by the fire, so that nobody else is shuffled about.
 */
export function whereabouts(
  residents: readonly Resident[],
  layout: RoomLayout,
): { resident: Resident; foot: Point }[] {
  const [atDoor] = newcomers(residents);
  const footOf = (resident: Resident, index: number): Point | undefined => {
    if (resident.fireSeat !== null) return layout.seats[resident.fireSeat - 1];
    if (resident.greeted) return layout.spots[index];
    if (resident.speciesId === STARTER) return { x: layout.middle, y: layout.floorTop + 30 };
    return resident === atDoor ? { x: layout.door.x, y: layout.door.y + 8 } : layout.spots[index];
  };
  return residents
    .flatMap((resident, index) => {
      const foot = footOf(resident, index);
      return foot ? [{ resident, foot }] : [];
    })
    .sort((a, b) => a.foot.y - b.foot.y);
}
