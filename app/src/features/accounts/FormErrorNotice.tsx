import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { describeError } from '../../lib/errorMessages';

export function FormErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  return error && <Notice tone="danger" message={describeError(error)} />;
}
