import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { GuideReader } from '../../features/guides/GuideReader';

export default function GuideScreen(): ReactElement {
  const { t } = useTranslation();
  const { slug } = useLocalSearchParams<{ slug: string }>();
  return (
    <Screen title={t('menu.guides')}>
      <GuideReader slug={slug} />
    </Screen>
  );
}
