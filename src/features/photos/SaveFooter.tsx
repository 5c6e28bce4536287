import type { ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { Button } from '@/ui/Button';
import { Notice, type NoticeProps } from '@/ui/states';
import { useCopyingPictures } from './useTakeIn';

export interface SaveFooterProps {
  /** Why the last press did not save. */
  problem?: string | null;
  tone?: NoticeProps['tone'];
  onSave: () => unknown;
}

/** The footer of a form that takes pictures. Save waits while they are being copied. */
export function SaveFooter({ problem, tone = 'problem', onSave }: SaveFooterProps): ReactNode {
  const t = useT();
  const copying = useCopyingPictures();
  return (
    <>
      {problem && <Notice tone={tone} text={problem} />}
      <Button
        look="primary"
        icon="check"
        label={t.common.save}
        disabled={copying}
        onPress={onSave}
      />
    </>
  );
}
