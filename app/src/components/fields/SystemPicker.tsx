import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { LANGUAGE_TAGS } from '../../lib/formatters';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

export interface SystemPickerProps {
  label: string;
  mode: 'date' | 'time';
  value: string | null;
  onChange(value: string): void;
  minDate?: string;
  maxDate?: string;
  children: ReactNode;
}

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** The iOS picker shows the nearest date in its range without reporting a change. */
function getInitialDate({ mode, value, minDate, maxDate }: SystemPickerProps): Date {
  const date = value ? moment(value, VALUE_FORMATS[mode]) : moment();
  if (minDate && date.isBefore(minDate, 'day')) return moment(minDate).toDate();
  if (maxDate && date.isAfter(maxDate, 'day')) return moment(maxDate).toDate();
  return date.toDate();
}

/** Opens Android's picker dialog, or the iOS picker in a sheet, when `children` is pressed. */
export function SystemPicker(props: SystemPickerProps): ReactElement {
  const { label, mode, value, onChange, minDate, maxDate, children } = props;
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const locale = useLocale();
  const [pendingDate, setPendingDate] = useState<Date | null>(null);
  const range = {
    minimumDate: minDate ? moment(minDate).toDate() : undefined,
    maximumDate: maxDate ? moment(maxDate).endOf('day').toDate() : undefined,
  };

  function commitDate(date: Date): void {
    setPendingDate(null);
    onChange(moment(date).format(VALUE_FORMATS[mode]));
  }

  function openPicker(): void {
    const initialDate = getInitialDate(props);
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setPendingDate(initialDate);
    DateTimePickerAndroid.open({
      ...range,
      mode,
      value: initialDate,
      is24Hour: true,
      onValueChange: (_event, date) => commitDate(date),
    });
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={value ?? t('states.notSet')}
        onPress={openPicker}
        className="flex-1"
      >
        {children}
      </Touchable>
      {pendingDate && (
        <Sheet visible title={label} onClose={() => setPendingDate(null)}>
          <View className="items-center">
            <DateTimePicker
              {...range}
              testID="system-picker"
              mode={mode}
              value={pendingDate}
              display={mode === 'date' ? 'inline' : 'spinner'}
              locale={LANGUAGE_TAGS[locale]}
              accentColor={colors.accent}
              themeVariant={isDark ? 'dark' : 'light'}
              onValueChange={(_event, date) => setPendingDate(date)}
            />
          </View>
          <Button label={t('actions.done')} onPress={() => commitDate(pendingDate)} />
        </Sheet>
      )}
    </>
  );
}
