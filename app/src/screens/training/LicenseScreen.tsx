import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDeletion } from '../../components/confirmDeletion';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { routes } from '../../config/routes';
import { LicenseDetails } from '../../features/training/LicenseDetails';
import { useDeleteLicense, useLicenses } from '../../features/training/licenseQueries';
import { OwnLicense } from '../../features/training/OwnLicense';
import { trainingRoutes } from '../../features/training/trainingRoutes';
import { useIsOnline } from '../../hooks/useIsOnline';
import { goBack } from '../../lib/navigation';

/** The verification view that a diver shows at a front desk. It needs no connection. */
export default function LicenseScreen(): ReactElement {
  const { t } = useTranslation(['training', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOnline = useIsOnline();
  const isOwnLicense = useLicenses().data?.some((license) => license.id === id);
  const deletion = useDeleteLicense(id);

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmDeletion(
      t('licenses.deleteTitle'),
      t('licenses.deleteMessage'),
    );
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: () => goBack(routes.training) });
  }

  const actions = (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('common:actions.edit')}
        disabled={!isOnline}
        onPress={() => router.push(trainingRoutes.editLicense(id))}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('common:actions.delete')}
        disabled={!isOnline}
        onPress={requestDeletion}
      />
    </>
  );
  return (
    <Screen title={t('licenses.viewTitle')} actions={isOwnLicense && actions}>
      <OwnLicense id={id}>
        {(license, owner) => (
          <ScrollContent>
            <LicenseDetails license={license} holderName={owner.displayName} />
          </ScrollContent>
        )}
      </OwnLicense>
    </Screen>
  );
}
