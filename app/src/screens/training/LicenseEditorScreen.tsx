import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { LicenseForm } from '../../features/training/LicenseForm';
import { OwnLicense } from '../../features/training/OwnLicense';

export default function LicenseEditorScreen(): ReactElement {
  const { t } = useTranslation('training');
  const { id, agency, level } = useLocalSearchParams<{
    id?: string;
    agency?: string;
    level?: string;
  }>();
  return (
    <Screen title={t(id ? 'licenses.edit' : 'licenses.add')}>
      {id ? (
        <OwnLicense id={id}>{(license) => <LicenseForm license={license} />}</OwnLicense>
      ) : (
        <MemberOnly>{() => <LicenseForm license={{ agency, level }} />}</MemberOnly>
      )}
    </Screen>
  );
}
