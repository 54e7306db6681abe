import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center py-10">
      <ActivityIndicator
        testID="loading"
        aria-label={t('states.loading')}
        size="large"
        color={colors.accent}
      />
    </View>
  );
}
