import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { SystemPicker, type SystemPickerProps } from './SystemPicker';

type DateTimeFieldProps = FieldProps &
  Omit<SystemPickerProps, 'children'> & {
    /** Shows a clear button, if the value is optional. */
    onClear?(): void;
  };

/** A wall date (YYYY-MM-DD) or wall time (HH:mm), chosen with the platform's picker. */
export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { hint, error, className, onClear, ...pickerProps } = props;
  const { label, mode, value } = pickerProps;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const valueText = value && mode === 'date' ? formatDate(value) : value;
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View
        className={clsx(
          'flex-row rounded-control border bg-card',
          error ? 'border-danger' : 'border-inputBorder',
        )}
      >
        <SystemPicker {...pickerProps}>
          <View className="min-h-[46px] grow flex-row items-center gap-2 pl-3">
            <Icon
              name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
              size={18}
              color="accent"
            />
            <Text color={valueText ? 'title' : 'muted'} className="shrink">
              {valueText ?? t('states.notSet')}
            </Text>
          </View>
        </SystemPicker>
        {onClear && value !== null && (
          <IconButton
            icon="close"
            color="muted"
            label={t('actions.clear', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}
