import { useState, type ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { Refusal, type Watcher } from '@/journal/backup/refusal';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Sheet } from '@/ui/Sheet';
import { Notice } from '@/ui/states';
import { Awake } from '../shell/Awake';
import { causeOf } from '../shell/causeOf';

export interface LongWork {
  /** With a title it shows its progress and can be cancelled. Text that the work gives back is shown as its result. */
  begin(title: string | null, work: (watcher: Watcher) => Promise<string | void>): Promise<void>;
  status: ReactNode;
}

export function useLongWork(): LongWork {
  const t = useT();
  const [running, setRunning] = useState<{ title: string; stop: AbortController } | null>(null);
  const [percent, setPercent] = useState(0);
  const [result, setResult] = useState<{ tone: 'info' | 'problem'; text: string } | null>(null);

  const begin: LongWork['begin'] = async (title, work) => {
    const stop = new AbortController();
    setRunning(title === null ? null : { title, stop });
    setPercent(0);
    setResult(null);
    try {
      const text = await work({
        signal: stop.signal,
        onProgress: (done) => setPercent(Math.floor(100 * done)),
      });
      if (text) setResult({ tone: 'info', text });
    } catch (error) {
      const refusal = error instanceof Refusal && [
        t.backup.refusals[error.why],
        error.detail && `(${error.detail})`,
        t.backup.unchanged,
      ];
      setResult({
        tone: stop.signal.aborted ? 'info' : 'problem',
        text: refusal ? refusal.filter(Boolean).join(' ') : t.common.failed(causeOf(error, t)),
      });
    }
    setRunning(null);
  };

  const cancel = (): void => running?.stop.abort();
  const status = running ? (
    <Sheet
      centred
      title={running.title}
      onClose={cancel}
      footer={<Button label={t.common.cancel} onPress={cancel} />}
    >
      <Awake />
      <ProgressBar label={running.title} value={percent} max={100} />
    </Sheet>
  ) : (
    result && <Notice {...result} />
  );
  return { begin, status };
}
