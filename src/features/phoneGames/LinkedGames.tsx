import { useState, type ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { unlinkApp, type LinkedGame } from '@/journal/usage/links';
import { IconButton } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { GameCover } from '../games/GameCover';
import { useCommand } from '../shell/useCommand';

export function LinkedGames({ games }: { games: LinkedGame[] }): ReactNode {
  const words = useT().phone.games;
  const run = useCommand();
  const [leaving, setLeaving] = useState<LinkedGame | null>(null);
  if (games.length === 0) return null;
  return (
    <Section title={words.linked}>
      {games.map((game) => (
        <Row
          key={game.id}
          title={game.title}
          lead={<GameCover game={game} size={48} />}
          trail={
            <IconButton
              icon="close"
              label={words.unlink(game.title)}
              onPress={() => setLeaving(game)}
            />
          }
        />
      ))}
      {leaving && (
        <Dialog
          title={words.unlinkTitle}
          text={words.unlinkQuestion(leaving.title)}
          action={words.unlinkTitle}
          onConfirm={() => run(unlinkApp, leaving.packageName)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Section>
  );
}
