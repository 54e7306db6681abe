import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron. It is outside the pressable area, so it can hold its own controls. */
  trailing?: ReactNode;
  onPress?(): void;
  selected?: boolean;
  disabled?: boolean;
}

const CONTENT_CLASSES = 'min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2';

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, tone, leading, trailing, onPress, selected, disabled } = props;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1">
        <Text variant="strong" color={tone === 'danger' ? 'danger' : 'title'}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {onPress && trailing === undefined && <Icon name="chevron-right" color="muted" />}
    </>
  );
  return (
    <View className={clsx('flex-row items-center', selected && 'bg-accentTint')}>
      {onPress ? (
        <Touchable disabled={disabled} onPress={() => onPress()} className={CONTENT_CLASSES}>
          {content}
        </Touchable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {trailing ? <View className="flex-row items-center pr-3">{trailing}</View> : null}
    </View>
  );
}
