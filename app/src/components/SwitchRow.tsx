import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="-mx-2 min-h-12 flex-row items-center gap-3 rounded-control px-2 py-1"
    >
      <View className="flex-1">
        <Text color="title">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <SwitchIndicator value={value} />
    </Touchable>
  );
}
