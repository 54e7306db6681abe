import { suggestNumbering, type Numbering } from '@sumbi/core/logFiles/review/numbering';
import {
  planImport,
  type ImportAction,
  type ImportPlan,
} from '@sumbi/core/logFiles/review/planImport';
import {
  applySiteLinks,
  createSiteFinder,
  suggestSiteLinks,
  type SiteLink,
} from '@sumbi/core/logFiles/review/siteLinks';
import { useMemo, useState } from 'react';
import { usePreference } from '../../../stores/preferenceStore';
import { useLogbookState } from '../../logbook/useLogbook';
import { usePlaces } from '../../places/placeStore';
import type { ImportChanges } from './importTransaction';
import type { ImportFile } from './useImportFiles';

interface Choices {
  actions: Record<string, ImportAction | undefined>;
  acceptedPlaces: Record<string, boolean | undefined>;
  continuesNumbering?: boolean;
}

const NO_CHOICES: Choices = { actions: {}, acceptedPlaces: {} };

export interface ImportReview {
  plan: ImportPlan;
  /** Null if the log would be numbered the same either way. */
  numbering: (Numbering & { isAccepted: boolean }) | null;
  siteLinks: (SiteLink & { isAccepted: boolean })[];
  chooseAction(diveKey: string, action: ImportAction): void;
  chooseNumbering(isAccepted: boolean): void;
  chooseSiteLink(placeKey: string, isAccepted: boolean): void;
  resetChoices(): void;
  buildChanges(): ImportChanges;
}

/** What the files would change in the log, with the diver's choices applied. */
export function useImportReview(files: ImportFile[]): ImportReview {
  const { orderedDives } = useLogbookState();
  const places = usePlaces();
  const earlierDiveCount = usePreference('earlierDiveCount');
  const [choices, setChoices] = useState(NO_CHOICES);

  const plan = useMemo(
    () =>
      planImport(
        files.flatMap(({ dives }) => dives),
        orderedDives,
        choices.actions,
      ),
    [files, orderedDives, choices.actions],
  );
  const hasFiles = files.length > 0;
  const findSite = useMemo(
    () => createSiteFinder(hasFiles ? places.filter(({ kind }) => kind === 'site') : []),
    [places, hasFiles],
  );
  const suggestedLinks = useMemo(
    () => suggestSiteLinks(plan.additions, findSite),
    [plan, findSite],
  );
  const suggestedNumbering = useMemo(
    () => suggestNumbering(plan.additions, orderedDives),
    [plan, orderedDives],
  );

  const siteLinks = suggestedLinks.map((link) => ({
    ...link,
    isAccepted: choices.acceptedPlaces[link.placeKey] ?? link.isNearby,
  }));
  // A computer counts only its own dives, so a log that has numbers keeps them unless asked.
  const isNewLog = orderedDives.length === 0 && earlierDiveCount === 0;
  const numbering =
    suggestedNumbering && suggestedNumbering.earlierDiveCount !== earlierDiveCount
      ? { ...suggestedNumbering, isAccepted: choices.continuesNumbering ?? isNewLog }
      : null;

  return {
    plan,
    numbering,
    siteLinks,
    chooseAction: (diveKey, action) =>
      setChoices((current) => ({ ...current, actions: { ...current.actions, [diveKey]: action } })),
    chooseNumbering: (continuesNumbering) =>
      setChoices((current) => ({ ...current, continuesNumbering })),
    chooseSiteLink: (placeKey, isAccepted) =>
      setChoices((current) => ({
        ...current,
        acceptedPlaces: { ...current.acceptedPlaces, [placeKey]: isAccepted },
      })),
    resetChoices: () => setChoices(NO_CHOICES),
    buildChanges: () => ({
      additions: applySiteLinks(
        plan.additions,
        siteLinks.filter(({ isAccepted }) => isAccepted),
      ),
      merges: plan.merges,
      earlierDiveCount: numbering?.isAccepted ? numbering.earlierDiveCount : null,
    }),
  };
}
