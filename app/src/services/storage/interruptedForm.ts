import { createAccountValue, type StoredValue } from './storedValue';

export interface InterruptedForm {
  formKey: string;
  editedValues: Record<string, unknown>;
}

/** The input of the form whose photo picker is open. It is removed when the session ends. */
export function getInterruptedFormStorage(userId: string): StoredValue<InterruptedForm> {
  return createAccountValue(userId, 'interruptedForm');
}
