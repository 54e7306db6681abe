import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** react-native-web's Switch holds a focusable input, which cannot be nested in another control. */
export function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  return (
    <View className={clsx('w-12 rounded-full p-[3px]', value ? 'bg-accent' : 'bg-inputBorder')}>
      <View
        className={clsx(
          'h-[22px] w-[22px] rounded-full bg-card web:motion-safe:transition-transform',
          value && 'translate-x-5',
        )}
      />
    </View>
  );
}
