import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARK_ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

interface CheckRowProps {
  title: string;
  subtitle?: string;
  checked: boolean;
  onPress(): void;
  role?: keyof typeof MARK_ICONS;
}

/** One option of a list, for choices whose labels are too long for pills. */
export function CheckRow({
  title,
  subtitle,
  checked,
  onPress,
  role = 'checkbox',
}: CheckRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3 py-1.5"
    >
      <Icon
        name={MARK_ICONS[role][checked ? 'checked' : 'unchecked']}
        size={24}
        color={checked ? 'accent' : 'inputBorder'}
      />
      <View className="flex-1">
        <Text color="title">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
    </Touchable>
  );
}
