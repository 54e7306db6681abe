import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps): ReactElement {
  return (
    <View
      className={clsx('items-center justify-center', TONES[tone].background)}
      style={{ width: size, height: size, borderRadius: size * 0.32 }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={TONES[tone].foreground} />
    </View>
  );
}
