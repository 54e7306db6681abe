import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';

/** Seven 48 dp cells, plus the page's gutters and the card's border and inset. */
const INSET_CALENDAR_MIN_WINDOW_WIDTH = 382;

/** Whether the day cells need the whole width of the window to be large enough to press. */
export function useIsCalendarFullWidth(): boolean {
  return useWindowDimensions().width < INSET_CALENDAR_MIN_WINDOW_WIDTH;
}

/** The card around a MonthCalendar. On a narrow window it also covers the page's gutters. */
export function CalendarCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  if (!useIsCalendarFullWidth()) return <Card title={title}>{children}</Card>;
  return (
    <View className="-mx-4 gap-3 border-y border-border bg-card px-5 py-4">
      <SectionTitle title={title} />
      {children}
    </View>
  );
}
