import type { ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { waitingStretches } from '@/journal/usage/inbox';
import { openUsageSource } from '@/platform/usage';
import { Emblem } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { useGo } from '../shell/useGo';
import { useRead } from '../shell/useRead';

function InboxRow(): ReactNode {
  const words = useT().phone.games;
  const go = useGo();
  const waiting = useRead(waitingStretches)?.filter((stretch) => !stretch.alreadyLogged).length;
  return (
    <Row
      title={words.title}
      detail={waiting ? words.waiting(waiting) : words.hint}
      lead={<Emblem name="inbox" />}
      onPress={() => go.to('phoneGames')}
    />
  );
}

/** The way to the inbox, on Android only. */
export function PhoneGamesRow(): ReactNode {
  return openUsageSource() && <InboxRow />;
}
