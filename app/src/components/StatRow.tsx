import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../config/tokens';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Stat {
  label: string;
  value: string;
  icon?: IconName;
  onPress?(): void;
}

/** A card of figures in equal columns. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <Card flush className="flex-row">
      {stats.map(({ label, value, icon, onPress }, index) => {
        const Container = onPress ? Touchable : View;
        return (
          <Container
            key={label}
            accessible
            role={onPress ? 'button' : 'group'}
            aria-label={`${label}: ${value}`}
            onPress={onPress}
            className={clsx(
              'flex-1 items-center gap-0.5 border-border px-1.5 py-3',
              index > 0 && 'border-l',
            )}
          >
            {icon && <IconTile icon={icon} size={30} />}
            <Text variant="heading" className="text-center">
              {value}
            </Text>
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              className="text-center"
            >
              {label}
            </Text>
          </Container>
        );
      })}
    </Card>
  );
}
