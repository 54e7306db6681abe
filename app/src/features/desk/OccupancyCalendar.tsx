import type { DayOccupancy, Occupancy } from '@sumbi/core/bookings/availability';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { QueryContent } from '../../components/states/QueryContent';
import { joinFacts } from '../../lib/joinFacts';
import { MonthCalendar, type CalendarCell } from '../bookings/MonthCalendar';
import { useOccupancy } from './deskQueries';

interface OccupancyCalendarProps {
  resortId: string;
  initialMonth?: string;
  includesPast?: boolean;
  onDayPress(day: DayOccupancy): void;
}

function getDayTone(day: DayOccupancy): CalendarCell['tone'] {
  if (day.isClosed) return 'neutral';
  if (day.remainingCapacity === 0) return 'danger';
  if (day.requestedDivers > 0) return 'warning';
  return day.bookedDivers > 0 ? 'accent' : 'plain';
}

/** A month in which each day shows its booked divers against the capacity. */
export function OccupancyCalendar({
  resortId,
  initialMonth,
  includesPast,
  onDayPress,
}: OccupancyCalendarProps): ReactElement {
  const { t } = useTranslation(['desk', 'bookings']);
  const [month, setMonth] = useState(initialMonth);
  const occupancyQuery = useOccupancy(resortId, month);

  function buildCell(day: DayOccupancy, { today, dailyCapacity }: Occupancy): CalendarCell {
    const { date, isClosed, bookedDivers, requestedDivers } = day;
    const closedText = isClosed ? t('bookings:calendar.closed') : null;
    const countText =
      dailyCapacity === null ? `${bookedDivers}` : `${bookedDivers}/${dailyCapacity}`;
    const tone = getDayTone(day);
    return {
      date,
      tone,
      caption: tone === 'plain' ? undefined : (closedText ?? countText),
      description: joinFacts([
        closedText,
        t('month.dayDescription', { bookedDivers, requestedDivers }),
      ]),
      disabled: !includesPast && date < today,
    };
  }

  function renderMonth(occupancy: Occupancy): ReactElement {
    const { today, days } = occupancy;
    return (
      <>
        <MonthCalendar
          today={today}
          includesPast={includesPast}
          cells={days.map((day) => buildCell(day, occupancy))}
          onMonthChange={setMonth}
          onDayPress={(date) => {
            const pressedDay = days.find((day) => day.date === date);
            if (pressedDay) onDayPress(pressedDay);
          }}
        />
        <View className="flex-row flex-wrap justify-center gap-1.5">
          <Badge tone="accent" label={t('month.booked')} />
          <Badge tone="warning" label={t('month.hasRequests')} />
          <Badge tone="danger" label={t('bookings:calendar.full')} />
        </View>
      </>
    );
  }

  return <QueryContent query={occupancyQuery}>{renderMonth}</QueryContent>;
}
