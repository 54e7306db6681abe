import type { DraftErrors } from './draftErrors';
import type { PostDraft } from './postDraft';

export interface DraftFieldProps {
  draft: PostDraft;
  errors: DraftErrors;
  onChange(changes: Partial<PostDraft>): void;
}
