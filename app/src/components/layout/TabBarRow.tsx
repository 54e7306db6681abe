import type { ReactElement, ReactNode } from 'react';
import { ContentColumn } from './ContentColumn';

/** Holds controls that stay fixed above a list, aligned with the list's column. */
export function TabBarRow({ children }: { children: ReactNode }): ReactElement {
  return <ContentColumn className="px-4 pb-1 pt-3">{children}</ContentColumn>;
}
