import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { useWindowLayout } from '../hooks/useWindowLayout';

type PillRowProps = Pick<ViewProps, 'role' | 'aria-label' | 'children'>;

/** Lays out pills in a padded column. On a phone they scroll across its gutters. */
export function PillRow(props: PillRowProps): ReactElement {
  const { hasRail, isShort } = useWindowLayout();
  // A mouse cannot swipe a row of pills sideways.
  const wraps = hasRail && !isShort;
  const row = (
    <View
      {...props}
      pointerEvents="box-none"
      className={clsx('flex-row gap-x-2', wraps ? 'flex-wrap' : 'px-4')}
    />
  );
  if (wraps) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -mb-1 grow-0"
    >
      {row}
    </ScrollView>
  );
}
