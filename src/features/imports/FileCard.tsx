import type { ReactNode } from 'react';
import type { FileChoices } from '@/domain/imports/readFile';
import { codePages } from '@/domain/imports/text';
import { useT } from '@/i18n/useT';
import { Choice, optionsOf } from '@/ui/Chip';
import { Emblem } from '@/ui/Icon';
import { Panel } from '@/ui/layout';
import { Row } from '@/ui/Row';
import type { OpenedFile } from './openedFile';
import { SheetSettings } from './SheetSettings';
import { WhoAmI } from './WhoAmI';

interface FileCardProps {
  file: OpenedFile;
  /** Undefined until it is known. */
  me: string | null | undefined;
  onCorrect: (choices: FileChoices) => void;
  onMe: (me: string | null) => void;
}

/** What a file was taken for, with every guess open to correction. */
export function FileCard({ file, me, onCorrect, onMe }: FileCardProps): ReactNode {
  const words = useT().imports;
  const { name, reading, codePage, sheet } = file;
  return (
    <Panel>
      <Row
        title={name}
        detail={words.sources[reading.source]}
        lead={<Emblem name="scoreSheet" />}
      />
      {codePage && (
        <Choice
          label={words.codePage}
          options={optionsOf(codePages, words.codePages)}
          value={codePage}
          onChange={(chosen) => onCorrect({ codePage: chosen })}
        />
      )}
      {reading.players.length > 0 && <WhoAmI reading={reading} me={me} onMe={onMe} />}
      {sheet && (
        <SheetSettings sheet={sheet} ours={reading.source === 'diary'} onCorrect={onCorrect} />
      )}
    </Panel>
  );
}
