import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import type { PlaceInGame } from '@/journal/sessions/placeInGame';
import { IconButton } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/Text';
import type { Routes } from '../shell/routes';

/** Leafs through one game's sessions on the same screen, so that Back still leads to the list. */
export function SessionPager({ number, total, previousId, nextId }: PlaceInGame): ReactNode {
  const words = useT().sessions;
  const navigation = useNavigation<NavigationProp<Routes, 'session'>>();
  if (total < 2) return null;
  const arrow = (icon: 'back' | 'forward', label: string, id: string | null): ReactNode => (
    <IconButton
      framed
      icon={icon}
      label={label}
      disabled={id === null}
      onPress={() => id && navigation.setParams({ id })}
    />
  );
  return (
    <Inline wrap={false}>
      {arrow('back', words.previous, previousId)}
      <Text variant="small" colour="muted" align="center" aria-live="polite" fill>
        {words.numberOf(number, total)}
      </Text>
      {arrow('forward', words.next, nextId)}
    </Inline>
  );
}
