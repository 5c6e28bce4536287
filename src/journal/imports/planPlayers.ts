import { isMadeId, type OutsidePlayer, type Reading } from '@/domain/imports/reading';
import { ME, nthColour } from '@/domain/players/player';
import { fold } from '@/domain/text/fold';
import type { Known } from './known';
import type { Planning } from './plan';

/** Who the file or an earlier import says I am. Undefined when there are players and neither says. */
export function knownMe(
  { links }: Known,
  { me, players, source }: Reading,
): string | null | undefined {
  if (me !== null || players.length === 0) return me;
  return players.find(({ id }) => links.localId('player', source, id) === ME)?.id;
}

function addPlayer({ world, importId, known, plan }: Planning, { name }: OutsidePlayer): string {
  const player = {
    id: world.newId(),
    name,
    searchKey: fold(name),
    colour: nthColour(known.players.byId.size),
    archived: false,
    importId,
    createdAt: world.clock.now(),
    editedAt: null,
  };
  known.players.put(player);
  plan.players.push(player);
  return player.id;
}

/** The journal's player for each of the file's. One that the user has deleted is missing, and sits as a guest. */
export function planPlayers(
  planning: Planning,
  { source, players }: Reading,
  me: string | null,
): Map<string, string> {
  const { links, players: shelf } = planning.known;
  const linkedId = ({ id }: OutsidePlayer): string | undefined =>
    source === 'diary' && shelf.byId.has(id) ? id : links.localId('player', source, id);
  const taken = new Set([ME, ...players.flatMap((player) => linkedId(player) ?? [])]);
  const ids = new Map<string, string>();
  for (const player of players) {
    const namesake = (): string | undefined =>
      shelf
        .under(fold(player.name))
        .find(({ id }) => !taken.has(id) && (isMadeId(player.id) || !links.isClaimed(id, source)))
        ?.id;
    const localId =
      player.id === me ? ME : (linkedId(player) ?? namesake() ?? addPlayer(planning, player));
    taken.add(localId);
    links.add({ subject: 'player', source, outsideId: player.id, localId });
    if (shelf.byId.has(localId)) ids.set(player.id, localId);
  }
  return ids;
}
