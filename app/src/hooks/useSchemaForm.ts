import { ApiError } from '@sumbi/core/contract/errors';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { describeFieldReason, describeIssue } from '../lib/errorMessages';
import { showErrorToast } from '../services/toast';

/** A form validated by the same schema as the server, with errors in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    defaultValues,
    mode: 'onTouched',
    resolver: (values) => {
      const result = schema.safeParse(values);
      if (result.success) return { values: result.data, errors: {} };
      const errors: FieldErrors<Input> = {};
      for (const issue of result.error.issues) {
        const path = issue.path.join('.');
        if (!get(errors, path))
          set(errors, path, { type: issue.code, message: describeIssue(issue) });
      }
      return { values: {}, errors };
    },
  });
}

/** For `handleSubmit` of a long form, whose invalid field may be scrolled out of view. */
export function reportInvalidInput(): void {
  showErrorToast(new ApiError('invalid_input'));
}

/** Shows the field errors of a server refusal beside their fields. */
export function applyServerFieldErrors<Input extends FieldValues>(
  form: Pick<UseFormReturn<Input>, 'setError'>,
  error: unknown,
): void {
  if (!(error instanceof ApiError)) return;
  for (const [path, reason] of Object.entries(error.fields ?? {})) {
    form.setError(path as Path<Input>, { type: 'server', message: describeFieldReason(reason) });
  }
}
