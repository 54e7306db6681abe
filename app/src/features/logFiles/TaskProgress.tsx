import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Button } from '../../components/Button';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import type { TaskStatus } from './useSlicedTask';

const BAR_HEIGHT = 8;

export function TaskProgress({
  label,
  fraction,
  onCancel,
}: TaskStatus & { onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ScrollContent>
      <EmptyState icon="file-sync-outline" title={label}>
        <View className="mt-3 w-full max-w-[280px]" style={{ height: BAR_HEIGHT }}>
          <ProgressBar
            aria-label={label}
            indeterminate={fraction === null}
            progress={fraction ?? 0}
            style={{
              height: BAR_HEIGHT,
              borderRadius: BAR_HEIGHT / 2,
              backgroundColor: colors.border,
            }}
          />
        </View>
        <View className="min-h-20 items-center gap-2">
          {fraction !== null && (
            <>
              <Text variant="caption">{`${Math.floor(fraction * 100)}%`}</Text>
              <Button variant="text" label={t('actions.cancel')} onPress={onCancel} />
            </>
          )}
        </View>
      </EmptyState>
    </ScrollContent>
  );
}
