import AsyncStorage from '@react-native-async-storage/async-storage';
import { throwStorageError } from './storageError';

export interface StoredValue<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** A JSON value that belongs to the device. */
export function createStoredValue<Value>(name: string): StoredValue<Value> {
  const key = `sumbi.${name}`;
  return {
    read: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'),
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)).catch(throwStorageError),
    remove: () => AsyncStorage.removeItem(key).catch(throwStorageError),
  };
}

/** A JSON value that belongs to one account, such as a draft. It survives a sign-out. */
export function createAccountValue<Value>(userId: string, name: string): StoredValue<Value> {
  return createStoredValue(`account.${userId}.${name}`);
}
