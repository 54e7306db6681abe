import { useLayoutEffect, useRef, type ComponentPropsWithRef, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * FlashList throws when a row's layout event arrives after the list has shrunk. This cell passes the
 * event to its current handler only, and to none once it is unmounted.
 */
export function ListCell({
  onLayout,
  ...viewProps
}: ComponentPropsWithRef<typeof View>): ReactElement {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
