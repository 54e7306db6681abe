import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Stat } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';

/** A card that darkens with depth, in both themes. Its content uses the `onMedia` colour. */
export function SeaCard({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="gap-3 overflow-hidden rounded-card bg-brandStart p-4">
      <LinearGradient
        colors={[colors.brandStart, colors.media]}
        style={[StyleSheet.absoluteFill, { opacity: 0.55 }]}
      />
      {children}
    </View>
  );
}

/** The large figures of a SeaCard. */
export function SeaCardFigures({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="grow"
        >
          <Text variant="caption" color="onMedia">
            {label}
          </Text>
          <Text variant="title" color="onMedia">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
