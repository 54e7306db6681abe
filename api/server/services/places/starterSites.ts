import type { Database } from '../../lib/database';

export async function loadStarterSites(_db: Database): Promise<void> {}
