import { addMonths, getMonthOfDate } from '@sumbi/core/bookings/availability';
import { addDays } from '@sumbi/core/time/calendar';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCalendarFullWidth } from './CalendarCard';

const DAYS_PER_WEEK = 7;
// A cell is a seventh of the width, so its text cannot grow as far as other text.
const MAX_CELL_FONT_SCALE = 1.2;

const CELL_TONES = {
  ...TONES,
  plain: { background: 'bg-card', foreground: 'title' },
  selected: { background: 'bg-accent', foreground: 'onAccent' },
} as const;

export interface CalendarCell {
  date: string;
  tone: keyof typeof CELL_TONES;
  /** A word or a figure below the day number. */
  caption?: string;
  /** Replaces the caption for screen readers. */
  description?: string;
  disabled?: boolean;
}

interface MonthCalendarProps {
  /** Every day of one month, in order. */
  cells: CalendarCell[];
  today: string;
  /** Allows paging to months before that of `today`. */
  includesPast?: boolean;
  onMonthChange(month: string): void;
  onDayPress(date: string): void;
}

function DayCell({
  cell,
  isToday,
  onPress,
}: {
  cell: CalendarCell;
  isToday: boolean;
  onPress(): void;
}): ReactElement {
  const { formatDate } = useFormatters();
  const { date, caption, description = caption } = cell;
  const { background, foreground } = CELL_TONES[cell.tone];
  return (
    <Touchable
      testID={`day-${date}`}
      aria-label={[formatDate(date, 'weekday'), description].filter(Boolean).join(', ')}
      disabled={cell.disabled}
      onPress={onPress}
      className="grow p-px"
    >
      <View
        className={clsx(
          'min-h-[52px] grow items-center justify-center rounded-xl border',
          background,
          isToday ? 'border-accent' : 'border-transparent',
        )}
      >
        <Text
          variant={cell.tone === 'plain' || cell.tone === 'neutral' ? 'body' : 'strong'}
          color={foreground}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {Number(date.slice(-2))}
        </Text>
        {caption ? (
          <Text
            variant="micro"
            color={foreground}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            className="absolute inset-x-0 bottom-0.5 text-center"
            style={{ fontWeight: '400' }}
          >
            {caption}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

/** Returns the dates of the weeks, Sunday to Saturday, that cover `dayCount` days from `firstDate`. */
function listWeeks(firstDate: string, dayCount: number): string[][] {
  const leadingDayCount = new Date(firstDate).getUTCDay();
  const weekCount = Math.ceil((leadingDayCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(firstDate, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}

export function MonthCalendar({
  cells,
  today,
  includesPast,
  onMonthChange,
  onDayPress,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatDate } = useFormatters();
  const isFullWidth = useIsCalendarFullWidth();
  const firstDate = cells[0]?.date ?? today;
  const month = getMonthOfDate(firstDate);
  const weeks = listWeeks(firstDate, cells.length);

  function renderDay(date: string): ReactElement {
    const cell = cells.find((candidate) => candidate.date === date);
    return (
      <View key={date} className="flex-1">
        {cell && <DayCell cell={cell} isToday={date === today} onPress={() => onDayPress(date)} />}
      </View>
    );
  }

  return (
    <View className={isFullWidth ? '-mx-5' : '-mx-2.5'}>
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          disabled={!includesPast && month <= getMonthOfDate(today)}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <Text variant="strong" aria-live="polite" className="flex-1 text-center">
          {formatDate(firstDate, 'yearMonth')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row pb-1.5">
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="micro"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatDate(date, 'weekdayOnly')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}
