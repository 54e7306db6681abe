import { diveFieldsSchema } from '@sumbi/core/dives/dive';
import type { DiveProfile } from '@sumbi/core/dives/profile';
import type { ExportedLog } from '@sumbi/core/logFiles/writers/writerInput';
import { randomUUID } from 'node:crypto';

/** Wraps dives in memory for the writers, numbered from 1. `fields` must be within the limits. */
export function createExportedLog(
  dives: { fields: unknown; profile?: DiveProfile | null }[],
): ExportedLog {
  const profiles = new Map<string, DiveProfile>();
  return {
    diverName: 'Diver',
    dives: dives.map(({ fields, profile }, index) => {
      const id = randomUUID();
      if (profile) profiles.set(id, profile);
      return { id, diveNo: index + 1, fields: diveFieldsSchema.parse(fields) };
    }),
    readProfiles: async () => profiles,
  };
}
