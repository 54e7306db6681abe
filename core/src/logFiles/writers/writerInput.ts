import type { DiveFields } from '../../dives/dive';
import type { DiveProfile } from '../../dives/profile';
import type { ProgressListener } from '../logFile';

export interface ExportedDive {
  id: string;
  diveNo: number;
  fields: DiveFields;
}

export interface ExportedLog {
  /** Oldest first. */
  dives: ExportedDive[];
  diverName: string;
  readProfiles(ids: string[]): Promise<Map<string, DiveProfile>>;
  onProgress?: ProgressListener;
}

const PROFILES_PER_READ = 20;

/** Maps the dives in batches, so that only one batch of profiles is in memory. */
export async function mapDivesWithProfiles<Result>(
  log: ExportedLog,
  mapDive: (dive: ExportedDive, profile: DiveProfile | null) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < log.dives.length; start += PROFILES_PER_READ) {
    const batch = log.dives.slice(start, start + PROFILES_PER_READ);
    const profiles = await log.readProfiles(batch.map(({ id }) => id));
    for (const dive of batch) results.push(mapDive(dive, profiles.get(dive.id) ?? null));
    await log.onProgress?.(results.length / log.dives.length);
  }
  return results;
}

/** Returns the imported seconds, unless `bottomMin` has been changed since. */
export function getDurationSec({ durationSec, bottomMin }: DiveFields): number {
  return durationSec !== null && Math.round(durationSec / 60) === bottomMin
    ? durationSec
    : bottomMin * 60;
}
