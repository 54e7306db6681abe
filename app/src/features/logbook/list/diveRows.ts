import type { LocalDive } from '@sumbi/core/dives/localDive';

/** Heads consecutive dives of one trip, or of one month outside any trip. */
export interface SectionRow {
  type: 'section';
  key: string;
  tripName: string | null;
  date: string;
  diveCount: number;
}

export type DiveRow = SectionRow | { type: 'dive'; key: string; dive: LocalDive; diveNo: number };

function belongsToSection({ fields }: LocalDive, section: SectionRow): boolean {
  if (fields.tripName || section.tripName) return fields.tripName === section.tripName;
  return fields.date.slice(0, 7) === section.date.slice(0, 7);
}

/**
 * Returns the rows of `shownDives`, newest first. They are a subsequence of `orderedDives`, the
 * whole log, which decides their numbers.
 */
export function buildDiveRows(
  shownDives: readonly LocalDive[],
  orderedDives: readonly LocalDive[],
  earlierDiveCount: number,
): DiveRow[] {
  const rows: DiveRow[] = [];
  let section: SectionRow | undefined;
  let logIndex = orderedDives.length - 1;
  for (const dive of [...shownDives].reverse()) {
    if (!section || !belongsToSection(dive, section)) {
      const { tripName, date } = dive.fields;
      section = { type: 'section', key: `section:${dive.id}`, tripName, date, diveCount: 0 };
      rows.push(section);
    }
    section.diveCount += 1;
    logIndex = orderedDives.lastIndexOf(dive, logIndex);
    rows.push({ type: 'dive', key: dive.id, dive, diveNo: earlierDiveCount + logIndex + 1 });
  }
  return rows;
}
