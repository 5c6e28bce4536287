import type { SessionDraft } from '@/domain/sessions/draft';
import type { Change } from '../../shell/useKept';

/** What every part of the session form is given. */
export interface FieldsProps {
  draft: SessionDraft;
  change: Change<SessionDraft>;
}
