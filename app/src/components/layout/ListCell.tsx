import { useFlashListContext } from '@shopify/flash-list';
import type { ComponentPropsWithRef, ReactElement } from 'react';
import { View } from 'react-native';

type ListCellProps = ComponentPropsWithRef<typeof View> & { index: number };

/** Drops a layout event that arrives after the list has shrunk, on which FlashList would throw. */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactElement {
  const list = useFlashListContext();
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (list?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}
