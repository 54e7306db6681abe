import type { Credentials } from '../api/apiClient';
import { deleteSecret, readSecret, writeSecret } from './secretStorage';

const CREDENTIALS_KEY = 'sumbi.credentials';

export async function readCredentials(): Promise<Credentials | null> {
  return JSON.parse((await readSecret(CREDENTIALS_KEY)) ?? 'null');
}

export async function writeCredentials(credentials: Credentials): Promise<void> {
  await writeSecret(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export async function deleteCredentials(): Promise<void> {
  await deleteSecret(CREDENTIALS_KEY);
}
