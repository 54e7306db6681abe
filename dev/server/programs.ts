import which from 'which';

/** Returns the path of the first of `names` that is on PATH. */
export function findProgram(...names: string[]): string | undefined {
  return names.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);
}

export function isProgramInstalled(name: string): boolean {
  return findProgram(name) !== undefined;
}
