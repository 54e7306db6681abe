import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

/** Shows the state of the surrounding Touchable, which has the switch role and takes the press. */
export function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  return (
    <View aria-hidden pointerEvents="none">
      <Switch value={value} />
    </View>
  );
}
