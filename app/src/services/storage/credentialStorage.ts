import type { Credentials } from '../api/apiClient';
import { deleteSecret, readSecret, writeSecret } from './secretStorage';
import { throwStorageError } from './storageError';

const CREDENTIALS_KEY = 'sumbi.credentials';

// A refresh token is single-use, so dropping one that storage refused would end the session.
let unsavedCredentials: Credentials | null = null;

/** Returns null for an unreadable entry too, so that signing in again can replace it. */
export async function readCredentials(): Promise<Credentials | null> {
  try {
    return unsavedCredentials ?? JSON.parse((await readSecret(CREDENTIALS_KEY)) ?? 'null');
  } catch (error) {
    console.warn('The stored credentials are unreadable', error);
    return null;
  }
}

/** If it rejects with StorageError, `credentials` stay readable until the app exits. */
export async function writeCredentials(credentials: Credentials): Promise<void> {
  try {
    await writeSecret(CREDENTIALS_KEY, JSON.stringify(credentials));
    unsavedCredentials = null;
  } catch (error) {
    unsavedCredentials = credentials;
    throwStorageError(error);
  }
}

export async function deleteCredentials(): Promise<void> {
  unsavedCredentials = null;
  await deleteSecret(CREDENTIALS_KEY).catch(throwStorageError);
}
