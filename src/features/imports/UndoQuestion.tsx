import type { ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { undoImport } from '@/journal/imports/undoImport';
import { Dialog } from '@/ui/Dialog';
import { useToast } from '@/ui/Toast';
import { useCommand } from '../shell/useCommand';

interface UndoQuestionProps {
  importId: string;
  fileName: string;
  onUndone?: () => void;
  onClose: () => void;
}

export function UndoQuestion({
  importId,
  fileName,
  onUndone,
  onClose,
}: UndoQuestionProps): ReactNode {
  const words = useT().imports;
  const run = useCommand();
  const toast = useToast();
  const undo = async (): Promise<void> => {
    toast({ text: words.undoing });
    const kept = await run(undoImport, importId);
    if (!kept) return;
    toast({ text: words.undone(kept.value) });
    onUndone?.();
  };
  return (
    <Dialog
      danger
      title={words.undo}
      text={words.undoQuestion(fileName)}
      action={words.undo}
      onConfirm={undo}
      onClose={onClose}
    />
  );
}
