import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <Text color="title" className="flex-1">
        {label}
      </Text>
      <IconButton
        variant="outlined"
        icon="minus"
        label={t('actions.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" aria-live="polite" className="min-w-10 text-center">
        {value}
      </Text>
      <IconButton
        variant="outlined"
        icon="plus"
        label={t('actions.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
