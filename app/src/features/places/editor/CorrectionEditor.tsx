import { diffSiteFields } from '@sumbi/core/places/proposal';
import { getSiteFields, type Site } from '@sumbi/core/places/site';
import type { SiteFormResult } from '@sumbi/core/places/siteForm';
import { useState, type ReactElement } from 'react';
import { routes } from '../../../config/routes';
import { useLocale } from '../../../hooks/useLocale';
import { goBack } from '../../../lib/navigation';
import { SiteForm } from './SiteForm';
import { useProposeSite } from './useProposeSite';

/** Proposes the fields that the member changes as a correction of a catalogue site. */
export function CorrectionEditor({ site }: { site: Site }): ReactElement {
  const locale = useLocale();
  // A refetch while the form is open must not turn untouched fields into changes.
  const [original] = useState(() => getSiteFields(site, locale));
  const proposal = useProposeSite(site.id);

  function sendCorrection({ fields, note }: SiteFormResult, allowLeaving: () => void): void {
    proposal.mutate(
      { changes: diffSiteFields(original, fields), note },
      {
        onSuccess: () => {
          allowLeaving();
          goBack(routes.site(site.id));
        },
      },
    );
  }

  return (
    <SiteForm
      isCorrection
      original={original}
      isSaving={proposal.isPending}
      onSubmit={sendCorrection}
    />
  );
}
