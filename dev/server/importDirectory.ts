import { SetupError } from '@sumbi/api/server/lib/settings';
import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';

/** Imports the default export of the named modules in `directory`, or of all if `names` is empty. */
export async function importDirectory<Export>(
  directory: URL,
  names: string[] = [],
): Promise<Map<string, Export>> {
  const availableNames = (await readdir(directory))
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => basename(fileName, '.ts'))
    .sort();
  const exportsByName = new Map<string, Export>();
  for (const name of names.length > 0 ? names : availableNames) {
    if (!availableNames.includes(name)) {
      throw new SetupError(`Unknown name "${name}". Available: ${availableNames.join(', ')}`);
    }
    exportsByName.set(name, (await import(new URL(`${name}.ts`, directory).href)).default);
  }
  return exportsByName;
}
