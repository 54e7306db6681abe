import type { ReactElement } from 'react';
import { describeError } from '../../lib/errorMessages';
import { Notice } from '../Notice';

export function FormErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  return error && <Notice tone="danger" message={describeError(error)} />;
}
