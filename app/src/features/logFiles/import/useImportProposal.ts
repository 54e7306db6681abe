import { suggestNumbering, type Numbering } from '@sumbi/core/logFiles/review/numbering';
import {
  planImport,
  type ChosenActions,
  type ImportPlan,
} from '@sumbi/core/logFiles/review/planImport';
import {
  createSiteFinder,
  suggestSiteLinks,
  type SiteLink,
} from '@sumbi/core/logFiles/review/siteLinks';
import { useLayoutEffect, useMemo, useState } from 'react';
import { showErrorToast } from '../../../services/toast';
import { useLogbookState } from '../../logbook/useLogbook';
import { usePlaces } from '../../places/placeStore';
import { createSliceScheduler } from '../sliceScheduler';
import type { ImportFile } from './useImportFiles';

interface ImportProposal {
  plan: ImportPlan;
  siteLinks: SiteLink[];
  numbering: Numbering | null;
  /** True while a newer proposal takes more than one slice to compute. */
  isStale: boolean;
}

const EMPTY_PROPOSAL: ImportProposal = {
  plan: { entries: [], additions: [], merges: [] },
  siteLinks: [],
  numbering: null,
  isStale: false,
};

/** Compares the files with the log and the catalogue, in slices. */
export function useImportProposal(
  files: ImportFile[],
  chosenActions: ChosenActions,
): ImportProposal {
  const { orderedDives } = useLogbookState();
  const places = usePlaces();
  const [proposal, setProposal] = useState(EMPTY_PROPOSAL);
  const hasFiles = files.length > 0;
  const findSite = useMemo(
    () => createSiteFinder(hasFiles ? places.filter(({ kind }) => kind === 'site') : []),
    [places, hasFiles],
  );

  // In a layout effect, the proposal is replaced or marked as stale before the next touch.
  useLayoutEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const markStale = (): void =>
      setProposal((current) => (current.isStale ? current : { ...current, isStale: true }));

    async function updateProposal(): Promise<void> {
      const onProgress = createSliceScheduler(signal, markStale);
      const dives = files.flatMap((file) => file.dives);
      const plan = await planImport(dives, orderedDives, chosenActions, onProgress);
      const siteLinks = await suggestSiteLinks(plan.additions, findSite, onProgress);
      const numbering = suggestNumbering(plan.additions, orderedDives);
      if (!signal.aborted) setProposal({ plan, siteLinks, numbering, isStale: false });
    }

    updateProposal().catch((error: unknown) => {
      if (signal.aborted) return;
      setProposal(EMPTY_PROPOSAL);
      showErrorToast(error);
    });
    return () => controller.abort();
  }, [files, orderedDives, chosenActions, findSite]);

  return proposal;
}
