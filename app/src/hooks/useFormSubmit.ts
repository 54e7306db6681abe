import { ApiError } from '@sumbi/core/contract/errors';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { applyServerFieldErrors } from './useSchemaForm';

interface FormSubmit {
  submitForm(): void;
  isPending: boolean;
  /** The failure of the last submit, unless it is shown beside a field. */
  error: Error | null;
}

/** Shows the field errors of `error` beside their fields. Returns `error` if it names none of them. */
export function useServerFieldErrors<Input extends FieldValues>(
  { setError, getValues }: Pick<UseFormReturn<Input>, 'setError' | 'getValues'>,
  error: Error | null,
): Error | null {
  useEffect(() => applyServerFieldErrors({ setError }, error), [setError, error]);
  const fieldNames = error instanceof ApiError ? Object.keys(error.fields ?? {}) : [];
  return fieldNames.some((name) => name in getValues()) ? null : error;
}

/** Sends a valid form with `sendValues`, one request at a time. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  sendValues: (values: Output) => Promise<void>,
): FormSubmit {
  const { mutate, isPending, error } = useMutation({
    mutationFn: sendValues,
    meta: { handlesError: true },
  });
  const formError = useServerFieldErrors(form, error);
  function submitForm(): void {
    if (!isPending) void form.handleSubmit((values) => mutate(values))();
  }
  return { submitForm, isPending, error: formError };
}
