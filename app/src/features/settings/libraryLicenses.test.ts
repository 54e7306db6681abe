import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { LIBRARIES_BY_LICENSE } from './libraryLicenses';

const SHIPPED_WORKSPACES = ['app', 'core'];
// Expo's modules are credited as `expo`.
const UNLISTED_NAME_PATTERN = /^(@sumbi\/|@expo\/|expo-)/;

function readRepositoryJson(path) {
  return JSON.parse(readFileSync(new URL(`../../../../${path}`, import.meta.url), 'utf8'));
}

const dependencies = SHIPPED_WORKSPACES.flatMap((workspace) =>
  Object.keys(readRepositoryJson(`${workspace}/package.json`).dependencies)
    .filter((name) => !UNLISTED_NAME_PATTERN.test(name))
    .map((name) => ({ workspace, name })),
);

test('Credits lists exactly the dependencies that ship in the app', () => {
  const expectedNames = [...new Set(dependencies.map(({ name }) => name))];

  expect(Object.values(LIBRARIES_BY_LICENSE).flat().sort()).toEqual(expectedNames.sort());
});

test('Credits lists each library under the license that it declares', () => {
  const { packages } = readRepositoryJson('package-lock.json');

  const mismatches = dependencies.flatMap(({ workspace, name }) => {
    const { license } =
      packages[`${workspace}/node_modules/${name}`] ?? packages[`node_modules/${name}`];
    return LIBRARIES_BY_LICENSE[license]?.includes(name) ? [] : { name, license };
  });

  expect(mismatches).toEqual([]);
});
