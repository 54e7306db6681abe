import type { DiveFields, Tank } from '../../dives/dive';
import type { LocalDive } from '../../dives/localDive';
import type { DiveProfile } from '../../dives/profile';
import { DAY_MS } from '../../time/calendar';
import type { ProgressListener } from '../logFile';
import { mapInSlices, scaleProgress } from '../slices';
import type { CheckedDive } from './checkDive';
import { MATCH_KINDS, matchDives, type MatchKind } from './matchDives';
import { selectFillValues } from './mergeFields';

export type ImportAction = 'add' | 'merge' | 'skip';
/** The diver's choices, by dive key. */
export type ChosenActions = Record<string, ImportAction | undefined>;
export type LoggedDive = Pick<LocalDive, 'id' | 'fields' | 'sampleCount'>;

export interface PlanEntry {
  dive: CheckedDive;
  /** The logged dive, or the earlier dive of this import, that it resembles. */
  match: { kind: MatchKind; fields: DiveFields; isLogged: boolean } | null;
  /** What the diver can choose from. Empty for a plain new dive and for one that needs repair. */
  choices: ImportAction[];
  action: ImportAction | 'repair';
}

export interface DiveAddition {
  key: string;
  fields: DiveFields;
  profile: DiveProfile | null;
  diveNo: number | null;
}

export interface DiveMerge {
  id: string;
  fields: DiveFields;
  fillValues: Partial<DiveFields>;
  previousTanks: Tank[];
  /** Set only if the logged dive had none. */
  profile: DiveProfile | null;
}

export interface ImportPlan {
  entries: PlanEntry[];
  additions: DiveAddition[];
  merges: DiveMerge[];
}

/** A logged or added dive, as it stands after the merges so far. */
interface Target extends DiveAddition {
  /** Null for a logged dive. */
  sourceId: string | null;
  /** The fields before any merge, which later dives are matched against. */
  originalFields: DiveFields;
  hasProfile: boolean;
  fillValues: Partial<DiveFields> | null;
  /** The files that already hold a copy of this dive. */
  matchedSourceIds: string[];
}

interface Match {
  kind: MatchKind;
  target: Target;
}

/** Above any real day of freediving. It keeps a file with one date in every row from being quadratic. */
const MAX_TARGETS_PER_DAY = 300;

function getDayNo(date: string): number {
  return Date.parse(date) / DAY_MS;
}

class TargetIndex {
  readonly targetsByKey = new Map<string, Target>();
  private readonly targetsByDayNo = new Map<number, Target[]>();

  addTarget(dive: DiveAddition, sourceId: string | null, hasProfile: boolean): void {
    const originalFields = dive.fields;
    const target = {
      ...dive,
      sourceId,
      originalFields,
      hasProfile,
      fillValues: null,
      matchedSourceIds: [],
    };
    const dayNo = getDayNo(originalFields.date);
    const targets = this.targetsByDayNo.get(dayNo) ?? [];
    targets.push(target);
    this.targetsByDayNo.set(dayNo, targets);
    this.targetsByKey.set(dive.key, target);
  }

  findMatch({ fields, sourceId, originalId }: CheckedDive): Match | null {
    const original = originalId && this.targetsByKey.get(originalId);
    if (original) return { kind: 'duplicate', target: original };
    if (fields.date === null) return null;
    const dayNo = getDayNo(fields.date);
    let best: Match | null = null;
    for (const dayOffset of [0, -1, 1]) {
      const targets = this.targetsByDayNo.get(dayNo + dayOffset) ?? [];
      for (const target of targets.slice(0, MAX_TARGETS_PER_DAY)) {
        const isSameFile = target.sourceId === sourceId;
        // The dives of a backup were all kept on purpose.
        if (originalId && isSameFile) continue;
        const isInFile = isSameFile || target.matchedSourceIds.includes(sourceId);
        const kind = matchDives(target.originalFields, fields, isInFile);
        if (kind && (!best || MATCH_KINDS.indexOf(kind) < MATCH_KINDS.indexOf(best.kind))) {
          best = { kind, target };
        }
      }
    }
    return best;
  }
}

/** Returns the possible actions for a valid dive, with the default first. */
function listChoices(dive: CheckedDive, fields: DiveFields, match: Match | null): ImportAction[] {
  if (!match)
    return dive.problems.some(({ code }) => code === 'planned_dive') ? ['skip', 'add'] : [];
  const { kind, target } = match;
  const addsProfile = dive.profile !== null && !target.hasProfile;
  const addsValues = Object.keys(selectFillValues(target.fields, fields)).length > 0;
  const merge: ImportAction[] = addsProfile || addsValues ? ['merge'] : [];
  if (kind === 'similar') return ['add', ...merge, 'skip'];
  // A value that a duplicate has and the log lacks can have been removed on purpose.
  const prefersMerge = kind === 'secondComputer' || addsProfile || target.sourceId !== null;
  return prefersMerge ? [...merge, 'skip', 'add'] : ['skip', ...merge, 'add'];
}

function mergeIntoTarget(target: Target, dive: CheckedDive, fields: DiveFields): void {
  const fillValues = selectFillValues(target.fields, fields);
  target.fields = { ...target.fields, ...fillValues };
  target.fillValues = { ...target.fillValues, ...fillValues };
  target.diveNo ??= dive.diveNo;
  if (!target.hasProfile && dive.profile) {
    target.profile = dive.profile;
    target.hasProfile = true;
  }
}

/** Decides what happens to each dive. */
export async function planImport(
  dives: readonly CheckedDive[],
  loggedDives: readonly LoggedDive[],
  chosenActions: ChosenActions = {},
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const index = new TargetIndex();
  await mapInSlices(
    dives.length > 0 ? loggedDives : [],
    ({ id, fields, sampleCount }) =>
      index.addTarget({ key: id, fields, profile: null, diveNo: null }, null, sampleCount > 0),
    scaleProgress(onProgress, 0, 0.25),
  );
  function planDive(dive: CheckedDive): PlanEntry {
    const { key, sourceId, validFields, profile, diveNo } = dive;
    const found = index.findMatch(dive);
    const isSameDive = found !== null && found.kind !== 'similar';
    if (isSameDive) found.target.matchedSourceIds.push(sourceId);
    const match = found && {
      kind: found.kind,
      fields: found.target.originalFields,
      isLogged: found.target.sourceId === null,
    };
    if (!validFields) return { dive, match, choices: [], action: isSameDive ? 'skip' : 'repair' };

    const choices = listChoices(dive, validFields, found);
    const action = choices.find((choice) => choice === chosenActions[key]) ?? choices[0] ?? 'add';
    if (action === 'merge') mergeIntoTarget(found!.target, dive, validFields);
    if (action === 'add') {
      index.addTarget({ key, fields: validFields, profile, diveNo }, sourceId, profile !== null);
    }
    return { dive, match, choices, action };
  }
  const entries = await mapInSlices(dives, planDive, scaleProgress(onProgress, 0.25, 1));
  const targets = [...index.targetsByKey.values()];
  return {
    entries,
    additions: targets
      .filter(({ sourceId }) => sourceId !== null)
      .map(({ key, fields, profile, diveNo }) => ({ key, fields, profile, diveNo })),
    merges: targets.flatMap(({ key, sourceId, fields, originalFields, fillValues, profile }) =>
      sourceId === null && fillValues
        ? { id: key, fields, fillValues, previousTanks: originalFields.tanks, profile }
        : [],
    ),
  };
}
