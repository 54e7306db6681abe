import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';

interface FactRowProps {
  icon: IconName;
  text: string;
  caption?: string;
}

export function FactRow({ icon, text, caption }: FactRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} size={20} color="accent" />
      <View className="flex-1">
        <Text selectable color="title">
          {text}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
    </View>
  );
}
