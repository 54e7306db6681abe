import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../config/tokens';

/** Holds controls that stay fixed above a list, aligned with the list's column. */
export function TabBarRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      className="w-full self-center px-4 pb-1 pt-3"
      style={{ maxWidth: layout.contentMaxWidth }}
    >
      {children}
    </View>
  );
}
