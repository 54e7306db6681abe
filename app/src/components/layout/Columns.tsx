import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from '../fontScale';

interface ColumnsProps {
  /** The width that a column needs at the default text size. */
  minColumnWidth?: number;
  className?: string;
  children: ReactNode;
}

/** A row of equal columns, which stack when a narrow window or large text leaves them no room. */
export function Columns({ minColumnWidth = 104, className, children }: ColumnsProps): ReactElement {
  const flexBasis = minColumnWidth * useFontScale();
  return (
    <View className={clsx('flex-row flex-wrap gap-3', className)}>
      {Children.map(children, (child) =>
        child ? (
          <View className="max-w-full grow" style={{ flexBasis }}>
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
}
