import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { CrashState } from '../../components/states/CrashState';

/** Replaces a screen that threw while rendering. The menu and the other screens keep working. */
export default function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <CrashState retry={retry} />
    </Screen>
  );
}
