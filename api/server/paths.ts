import { fileURLToPath } from 'node:url';

// This file and the bundled server are both one directory below api/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../db/migrations', import.meta.url));
export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../app/dist', import.meta.url));
export const CONTENT_DIRECTORY = fileURLToPath(new URL('../content', import.meta.url));
