import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';

export const BUBBLE_PHOTO_WIDTH = 200;

interface BubbleTextProps {
  text: string;
  isOwnSide: boolean;
}

export function BubbleText({ text, isOwnSide }: BubbleTextProps): ReactElement {
  return (
    <View
      className={clsx(
        'max-w-full rounded-[20px] border px-3.5 py-2.5',
        isOwnSide ? 'rounded-br-md border-accent bg-accent' : 'rounded-bl-md border-border bg-card',
      )}
    >
      <Text selectable color={isOwnSide ? 'onAccent' : 'title'}>
        {text}
      </Text>
    </View>
  );
}
