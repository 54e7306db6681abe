import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { getInterruptedFormStorage } from '../../services/storage/interruptedForm';
import { useCurrentUser } from '../../stores/sessionStore';

function logStorageFailure(error: unknown): void {
  console.warn('The input of an interrupted form could not be accessed', error);
}

async function takeEditedValues(userId: string, formKey: string): Promise<FieldValues | null> {
  const storage = getInterruptedFormStorage(userId);
  const interruptedForm = await storage.read();
  if (interruptedForm?.formKey !== formKey) return null;
  await storage.remove();
  return interruptedForm.editedValues;
}

/**
 * Keeps the edited fields of `form` if Android destroys the activity during a photo pick, and
 * restores them when the form named `formKey` next mounts. Returns PhotoField's `onPickerToggle`.
 */
export function useFormRecovery<Input extends FieldValues, Output>(
  formKey: string,
  form: UseFormReturn<Input, unknown, Output>,
): (isPickerOpen: boolean) => void {
  const userId = useCurrentUser()?.id;
  const { getValues, reset } = form;
  const { dirtyFields } = form.formState;

  useEffect(() => {
    if (!userId) return;
    takeEditedValues(userId, formKey).then((editedValues) => {
      if (editedValues) reset({ ...getValues(), ...editedValues }, { keepDefaultValues: true });
    }, logStorageFailure);
  }, [userId, formKey, getValues, reset]);

  return function updateStoredInput(isPickerOpen) {
    if (!userId) return;
    const storage = getInterruptedFormStorage(userId);
    const editedValues = Object.fromEntries(
      Object.entries(getValues()).filter(([name]) => name in dirtyFields),
    );
    const update = isPickerOpen ? storage.write({ formKey, editedValues }) : storage.remove();
    update.catch(logStorageFailure);
  };
}
