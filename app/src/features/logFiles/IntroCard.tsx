import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SeaCard } from '../logbook/SeaCard';

interface IntroCardProps {
  icon: IconName;
  title: string;
  hint: string;
}

export function IntroCard({ icon, title, hint }: IntroCardProps): ReactElement {
  return (
    <SeaCard>
      <Icon name={icon} size={32} color="onMedia" />
      <View className="gap-1">
        <Text variant="title" color="onMedia" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="onMedia">{hint}</Text>
      </View>
    </SeaCard>
  );
}
