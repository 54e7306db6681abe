import { ApiError } from '@sumbi/core/contract/errors';
import {
  getSiteFields,
  MAX_PRIVATE_SITES,
  type Site,
  type SiteFields,
} from '@sumbi/core/places/site';
import type { SiteFormResult } from '@sumbi/core/places/siteForm';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { routes } from '../../../config/routes';
import { useLocale } from '../../../hooks/useLocale';
import { goBack } from '../../../lib/navigation';
import { playSuccessHaptic } from '../../../services/haptics';
import { queryClient } from '../../../services/queryClient';
import { placeKeys } from '../placeQueries';
import { usePrivateSites } from '../placeStore';
import { editPersonalPlaces } from '../sync/syncTasks';
import { SiteForm } from './SiteForm';

/** Adds a private site, or edits `site`. Saving works offline. */
export function PrivateSiteEditor({ site }: { site: Site | null }): ReactElement {
  const locale = useLocale();
  const privateSiteCount = usePrivateSites().length;
  const [siteId] = useState(() => site?.id ?? randomUUID());
  const saving = useMutation({
    mutationFn: async (fields: SiteFields) => {
      if (!site && privateSiteCount >= MAX_PRIVATE_SITES) throw new ApiError('private_site_limit');
      await editPersonalPlaces({ type: 'putSite', siteId, fields });
      // The query refetches once the edit has reached the server.
      await queryClient.invalidateQueries({
        queryKey: placeKeys.site(siteId),
        refetchType: 'none',
      });
    },
  });

  function saveSite({ fields }: SiteFormResult, allowLeaving: () => void): void {
    saving.mutate(fields, {
      onSuccess: () => {
        playSuccessHaptic();
        allowLeaving();
        if (site) goBack(routes.site(siteId));
        else router.replace(routes.site(siteId));
      },
    });
  }

  return (
    <SiteForm
      original={site && getSiteFields(site, locale)}
      isSaving={saving.isPending}
      onSubmit={saveSite}
    />
  );
}
