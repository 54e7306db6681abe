import type { Numbering } from '@sumbi/core/logFiles/review/numbering';
import type {
  ChosenActions,
  ImportAction,
  ImportPlan,
} from '@sumbi/core/logFiles/review/planImport';
import { applySiteLinks, type SiteLink } from '@sumbi/core/logFiles/review/siteLinks';
import { useState } from 'react';
import { usePreference } from '../../../stores/preferenceStore';
import { useLogbookState } from '../../logbook/useLogbook';
import type { ImportChanges } from './importTransaction';
import type { ImportFile } from './useImportFiles';
import { useImportProposal } from './useImportProposal';

interface Choices {
  actions: ChosenActions;
  acceptedPlaces: Record<string, boolean | undefined>;
  continuesNumbering?: boolean;
}

const NO_CHOICES: Choices = { actions: {}, acceptedPlaces: {} };

export interface ImportReview {
  plan: ImportPlan;
  /** True while `plan` is being recomputed, and must not be saved. */
  isStale: boolean;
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
  const earlierDiveCount = usePreference('earlierDiveCount');
  const [choices, setChoices] = useState(NO_CHOICES);
  const proposal = useImportProposal(files, choices.actions);
  const { plan, numbering: suggestedNumbering, isStale } = proposal;

  const siteLinks = proposal.siteLinks.map((link) => ({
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
    isStale,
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
