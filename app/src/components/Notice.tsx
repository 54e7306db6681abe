import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** An inline message, with at most one action. */
export function Notice({ message, tone = 'accent', icon, action }: NoticeProps): ReactElement {
  const { background, foreground } = TONES[tone];
  const isError = tone === 'danger';
  return (
    <View
      role={isError ? 'alert' : 'status'}
      className={clsx('min-h-12 flex-row items-center gap-2.5 rounded-control px-3.5', background)}
    >
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')}
        size={20}
        color={foreground}
      />
      <Text variant="caption" color={foreground} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className="min-h-12 min-w-12 max-w-[40%] items-end justify-center"
        >
          <Text variant="label" color={foreground} className="text-right underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
