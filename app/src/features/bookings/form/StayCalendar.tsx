import {
  getDayRefusal,
  getMonthOfDate,
  isDateInRange,
  type Availability,
  type DateRange,
  type DayAvailability,
} from '@sumbi/core/bookings/availability';
import { countStayDays, type Stay } from '@sumbi/core/bookings/booking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { QueryContent } from '../../../components/states/QueryContent';
import { joinFacts } from '../../../lib/joinFacts';
import { playSelectionHaptic } from '../../../services/haptics';
import { useAvailability } from '../bookingQueries';
import { CalendarCard } from '../CalendarCard';
import { MonthCalendar, type CalendarCell } from '../MonthCalendar';
import { useBookingTexts } from '../useBookingTexts';

/** A day shows its remaining capacity from this figure down. */
const LOW_CAPACITY = 5;

interface StayCalendarProps {
  resortId: string;
  value: DateRange | null;
  divers: number;
  /** The confirmed stay that is being changed. Its own divers count as available. */
  heldStay?: Stay;
  error?: string;
  onChange(range: DateRange): void;
}

/** A later day extends a one-day selection. Any other press starts a new one. */
function selectDate(range: DateRange | null, date: string): DateRange {
  const extendsRange =
    range !== null && range.startDate === range.endDate && date > range.startDate;
  return { startDate: extendsRange ? range.startDate : date, endDate: date };
}

function addHeldCapacity(day: DayAvailability, heldStay: Stay | undefined): DayAvailability {
  if (!heldStay || day.remainingCapacity === null || !isDateInRange(day.date, heldStay)) return day;
  return { ...day, remainingCapacity: day.remainingCapacity + heldStay.divers };
}

export function StayCalendar({
  resortId,
  value,
  divers,
  heldStay,
  error,
  onChange,
}: StayCalendarProps): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatDateRange } = useBookingTexts();
  const [month, setMonth] = useState(value ? getMonthOfDate(value.startDate) : undefined);
  const availabilityQuery = useAvailability(resortId, month);

  function getCaption({ isClosed, remainingCapacity }: DayAvailability): string | undefined {
    if (isClosed) return t('calendar.closed');
    if (remainingCapacity === null || remainingCapacity > Math.max(LOW_CAPACITY, divers))
      return undefined;
    return remainingCapacity === 0
      ? t('calendar.full')
      : t('calendar.remaining', { remaining: remainingCapacity });
  }

  function buildCell(day: DayAvailability, today: string): CalendarCell {
    const { date } = day;
    if (date < today) return { date, tone: 'plain', disabled: true };
    const caption = getCaption(day);
    const isRefused = getDayRefusal(day, divers) !== null;
    if (!value || !isDateInRange(date, value))
      return { date, caption, tone: isRefused ? 'neutral' : 'plain' };
    const description = joinFacts([t('calendar.selected'), caption]);
    if (isRefused) return { date, caption, description, tone: 'danger' };
    const isEndpoint = date === value.startDate || date === value.endDate;
    return { date, caption, description, tone: isEndpoint ? 'selected' : 'accent' };
  }

  function renderStatus(days: DayAvailability[]): ReactElement {
    if (!value) return <Notice tone="neutral" icon="gesture-tap" message={t('calendar.hint')} />;
    const [refusal] = days.flatMap((day) =>
      isDateInRange(day.date, value) ? (getDayRefusal(day, divers) ?? []) : [],
    );
    const problem = refusal ? t(`errors.${refusal}`) : error;
    if (problem) return <Notice tone="danger" message={problem} />;
    const message = joinFacts([
      formatDateRange(value),
      t('dayCount', { count: countStayDays(value) }),
    ]);
    return <Notice icon="calendar-check-outline" message={message} />;
  }

  function renderMonth({ today, days: publicDays }: Availability): ReactElement {
    const days = publicDays.map((day) => addHeldCapacity(day, heldStay));
    return (
      <>
        <MonthCalendar
          today={today}
          cells={days.map((day) => buildCell(day, today))}
          onMonthChange={setMonth}
          onDayPress={(date) => {
            playSelectionHaptic();
            onChange(selectDate(value, date));
          }}
        />
        {renderStatus(days)}
      </>
    );
  }

  return (
    <CalendarCard title={t('dates')}>
      <QueryContent query={availabilityQuery}>{renderMonth}</QueryContent>
    </CalendarCard>
  );
}
