import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import type { Option } from './PillGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  className?: string;
}

export function SegmentedTabs<Value extends string>(
  props: SegmentedTabsProps<Value>,
): ReactElement {
  const { options, value, onChange, className } = props;
  const isTextLarge = useIsTextLarge();
  return (
    <View
      role="tablist"
      className={clsx('flex-row flex-wrap rounded-2xl border border-border bg-card', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-12 rounded-2xl p-1',
              isTextLarge ? 'min-w-12 max-w-full grow' : 'flex-1',
            )}
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-xl p-1',
                isSelected ? 'bg-accent' : 'bg-card',
              )}
            >
              <Text
                variant="label"
                color={isSelected ? 'onAccent' : 'body'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
