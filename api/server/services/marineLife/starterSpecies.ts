import type { Database } from '../../lib/database';

export async function loadStarterSpecies(_db: Database): Promise<void> {}
