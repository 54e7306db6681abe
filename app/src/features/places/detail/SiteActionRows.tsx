import type { Site } from '@sumbi/core/places/site';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDeletion } from '../../../components/confirmDeletion';
import { confirmAction } from '../../../components/ConfirmHost';
import { ListRow } from '../../../components/ListRow';
import { routes } from '../../../config/routes';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { goBack } from '../../../lib/navigation';
import { showErrorToast } from '../../../services/toast';
import { useProposeSite } from '../editor/useProposeSite';
import { useIsSiteUnsynced } from '../placeQueries';
import { openAsMember, placeRoutes } from '../placeRoutes';
import { editPersonalPlaces } from '../sync/syncTasks';

interface SiteRowsProps {
  site: Site;
  hasOpenProposal: boolean;
}

function OpenProposalRow(): ReactElement {
  const { t } = useTranslation('places');
  return (
    <ListRow
      icon="clock-outline"
      tone="warning"
      title={t('proposal.pending')}
      subtitle={t('proposal.pendingHint')}
    />
  );
}

export function CatalogueSiteRows({ site, hasOpenProposal }: SiteRowsProps): ReactElement {
  const { t } = useTranslation('places');
  const isOnline = useIsOnline();
  if (hasOpenProposal) return <OpenProposalRow />;
  return (
    <ListRow
      icon="pencil-outline"
      title={t('proposal.correct')}
      disabled={!isOnline}
      onPress={() => openAsMember(placeRoutes.editSite(site.id))}
    />
  );
}

export function PrivateSiteRows({ site, hasOpenProposal }: SiteRowsProps): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const isOnline = useIsOnline();
  const isUnsynced = useIsSiteUnsynced(site.id);
  const proposal = useProposeSite(site.id);

  async function proposeSite(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('proposal.publish'),
      message: t('proposal.publishMessage'),
      confirmLabel: t('proposal.send'),
    });
    if (isConfirmed) proposal.mutate({});
  }

  async function deleteSite(): Promise<void> {
    const isConfirmed = await confirmDeletion(t('site.delete'), t('site.deleteMessage'));
    if (!isConfirmed) return;
    await editPersonalPlaces({ type: 'deleteSite', siteId: site.id }).then(
      () => goBack(routes.map),
      showErrorToast,
    );
  }

  return (
    <>
      {hasOpenProposal ? (
        <OpenProposalRow />
      ) : (
        <>
          <ListRow
            icon="pencil-outline"
            title={t('editor.editTitle')}
            onPress={() => router.push(placeRoutes.editSite(site.id))}
          />
          <ListRow
            icon="earth-plus"
            title={t('proposal.publish')}
            disabled={!isOnline || isUnsynced || proposal.isPending}
            onPress={proposeSite}
          />
        </>
      )}
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        title={t('site.delete')}
        trailing={null}
        onPress={deleteSite}
      />
    </>
  );
}
