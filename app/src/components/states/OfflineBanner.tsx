import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-warningTint px-4 py-1.5"
    >
      <Icon name="wifi-off" size={16} color="warning" />
      <Text variant="caption" color="warning" className="shrink">
        {t('states.offlineBanner')}
      </Text>
    </View>
  );
}
