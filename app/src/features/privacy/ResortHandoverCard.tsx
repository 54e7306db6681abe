import type { MemberSummary } from '@sumbi/core/accounts/user';
import { getPlaceName } from '@sumbi/core/places/placeName';
import type { SoleOperatedResort } from '@sumbi/core/privacy/deletion';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirmAction } from '../../components/ConfirmHost';
import { Notice } from '../../components/Notice';
import { useLocale } from '../../hooks/useLocale';
import { showToast } from '../../services/toast';
import { MemberPickerSheet } from '../members/MemberPickerSheet';
import { useResortHandover } from './privacyQueries';

export function ResortHandoverCard({ resort }: { resort: SoleOperatedResort }): ReactElement {
  const { t } = useTranslation('privacy');
  const resortName = getPlaceName(resort, useLocale());
  const [isPicking, setIsPicking] = useState(false);
  const handover = useResortHandover(resort.id);

  async function handOverTo({ id, displayName, handle }: MemberSummary): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('handover.title', { resortName }),
      message: t('handover.confirmMessage', { displayName, handle }),
      confirmLabel: t('handover.confirm'),
    });
    if (!isConfirmed) return;
    handover.mutate(id, { onSuccess: () => showToast(t('handover.done', { displayName })) });
  }

  return (
    <Card title={t('handover.title', { resortName })}>
      <Notice tone="resort" icon="storefront-outline" message={t('handover.explanation')} />
      <Button
        icon="account-switch-outline"
        label={t('handover.choose')}
        loading={handover.isPending}
        onPress={() => setIsPicking(true)}
      />
      <MemberPickerSheet
        visible={isPicking}
        title={t('handover.choose')}
        onClose={() => setIsPicking(false)}
        onSelect={handOverTo}
      />
    </Card>
  );
}
