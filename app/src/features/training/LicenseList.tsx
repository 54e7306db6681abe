import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/FloatingButton';
import { ItemList } from '../../components/layout/ItemList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { Touchable } from '../../components/Touchable';
import { routes } from '../../config/routes';
import { useIsOnline } from '../../hooks/useIsOnline';
import { LicenseFace } from './LicenseFace';
import { useLicenses } from './licenseQueries';

export function LicenseList(): ReactElement {
  const { t } = useTranslation('training');
  const isOnline = useIsOnline();
  const addAction = {
    label: t('licenses.add'),
    disabled: !isOnline,
    onPress: () => router.push(routes.newLicense),
  };
  return (
    <QueryContent query={useLicenses()}>
      {(licenses) =>
        licenses.length === 0 ? (
          <EmptyState
            icon="card-account-details-outline"
            title={t('licenses.emptyTitle')}
            hint={t('licenses.emptyHint')}
            action={addAction}
          />
        ) : (
          <>
            <ItemList
              data={licenses}
              getKey={(license) => license.id}
              renderItem={(license) => (
                <Touchable onPress={() => router.push(routes.license(license.id))}>
                  <LicenseFace license={license} />
                </Touchable>
              )}
            />
            <FloatingButton icon="plus" {...addAction} />
          </>
        )
      }
    </QueryContent>
  );
}
