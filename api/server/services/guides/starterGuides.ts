import type { Database } from '../../lib/database';

export async function loadStarterGuides(_db: Database): Promise<void> {}
