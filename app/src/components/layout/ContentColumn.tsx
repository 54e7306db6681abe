import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../config/tokens';

interface ContentColumnProps {
  className?: string;
  children: ReactNode;
}

/** Centres `children` and limits their width on a wide window. */
export function ContentColumn({ className, children }: ContentColumnProps): ReactElement {
  return (
    <View
      className={clsx('w-full self-center', className)}
      style={{ maxWidth: layout.contentMaxWidth }}
    >
      {children}
    </View>
  );
}
