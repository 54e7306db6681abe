import * as SecureStore from 'expo-secure-store';

// An upload can finish while the phone is locked, and a token must not move to another phone.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

// Every request reads the token, and the keystore is slow.
const cachedValues = new Map<string, string | null>();

export async function readSecret(key: string): Promise<string | null> {
  if (!cachedValues.has(key)) cachedValues.set(key, await SecureStore.getItemAsync(key, OPTIONS));
  return cachedValues.get(key) ?? null;
}

/** `key` must match /^[\w.-]+$/, and some iOS releases refuse a `value` over 2,048 bytes. */
export async function writeSecret(key: string, value: string): Promise<void> {
  await SecureStore.setItemAsync(key, value, OPTIONS);
  cachedValues.set(key, value);
}

export async function deleteSecret(key: string): Promise<void> {
  cachedValues.set(key, null);
  await SecureStore.deleteItemAsync(key, OPTIONS);
}
