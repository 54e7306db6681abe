import { DELETION_GRACE_DAYS } from '@sumbi/core/privacy/deletion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { confirmAction } from '../../components/ConfirmHost';
import { QueryContent } from '../../components/states/QueryContent';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeletionRequest, useSoleOperatedResorts } from './privacyQueries';
import { ResortHandoverCard } from './ResortHandoverCard';

/** The resorts to hand over, then the button that requests the deletion. */
export function DeletionActions(): ReactElement {
  const { t } = useTranslation('privacy');
  const isOnline = useIsOnline();
  const resortsQuery = useSoleOperatedResorts();
  const deletion = useDeletionRequest();

  async function confirmDeletion(leavesResorts: boolean): Promise<void> {
    const message = t('deletion.confirmMessage', { dayCount: DELETION_GRACE_DAYS });
    const isConfirmed = await confirmAction({
      title: t('deletion.confirmTitle'),
      message: leavesResorts ? `${t('handover.explanation')}\n\n${message}` : message,
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate({ leavesResorts });
  }

  return (
    <QueryContent query={resortsQuery}>
      {(resorts) => (
        <>
          {resorts.map((resort) => (
            <ResortHandoverCard key={resort.id} resort={resort} />
          ))}
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={t(resorts.length > 0 ? 'deletion.actionWithoutHandover' : 'deletion.action')}
            disabled={!isOnline}
            loading={deletion.isPending}
            onPress={() => confirmDeletion(resorts.length > 0)}
          />
        </>
      )}
    </QueryContent>
  );
}
