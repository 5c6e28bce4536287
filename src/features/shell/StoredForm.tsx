import { useState, type ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { keepDraft, type OpenedDraft } from '@/journal/drafts/drafts';
import type { Journal } from '@/journal/journal';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/states';
import { PendingScreen } from './Screen';
import { useCommand } from './useCommand';
import { useReadOnce } from './useRead';

interface StoredFormProps<Args extends unknown[], T> {
  title: string;
  open: (journal: Journal, ...args: Args) => Promise<OpenedDraft<T> | null>;
  args: Args;
  /** `notice` says that typing was brought back, and offers to start over. */
  children: (opened: OpenedDraft<T>, notice: ReactNode) => ReactNode;
}

function Opened<Args extends unknown[], T>({
  title,
  open,
  args,
  children,
  onCleared,
}: StoredFormProps<Args, T> & { onCleared: () => void }): ReactNode {
  const t = useT();
  const run = useCommand();
  const opened = useReadOnce(open, ...args);
  if (!opened) return <PendingScreen title={title} record={opened} />;
  const startOver = async (): Promise<unknown> =>
    (await run(keepDraft, opened.key, null)) && onCleared();
  return children(
    opened,
    opened.restored && (
      <Notice text={t.sessions.restored}>
        <Button label={t.sessions.startOver} onPress={startOver} />
      </Notice>
    ),
  );
}

/** Opens a form with whatever was left unsaved in it. */
export function StoredForm<Args extends unknown[], T>(props: StoredFormProps<Args, T>): ReactNode {
  const [attempt, setAttempt] = useState(0);
  return <Opened key={attempt} {...props} onCleared={() => setAttempt(attempt + 1)} />;
}
