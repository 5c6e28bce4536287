import type { ReactNode } from 'react';
import { nthColour } from '@/domain/players/player';
import { Avatar } from '@/ui/Avatar';
import { Tap, type TapProps } from '@/ui/Tap';

/** A team's number in its colour. It stands in place of the player's own token. */
export function TeamToken({
  team,
  ...tap
}: { team: number } & Pick<TapProps, 'label' | 'onPress'>): ReactNode {
  return (
    <Tap {...tap}>
      <Avatar name={String(team + 1)} colour={nthColour(team + 1)} />
    </Tap>
  );
}
