import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';

export interface PickerFrameProps extends FieldProps {
  icon: IconName;
  value: string | null | undefined;
  placeholder?: string;
  /** Shows a clear button, if the value is optional. */
  onClear?(): void;
  /** Wraps the displayed value in the control that opens the picker. */
  children(displayedValue: ReactElement): ReactNode;
}

/** The look of a field whose value is chosen instead of typed. */
export function PickerFrame({
  icon,
  value,
  placeholder,
  onClear,
  children,
  ...fieldProps
}: PickerFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <View className="flex-row">
        {/* Drawn behind the controls, so that the border takes nothing from their touch targets. */}
        <View
          className={clsx(
            'absolute inset-0 rounded-control border bg-card',
            fieldProps.error ? 'border-danger' : 'border-inputBorder',
          )}
        />
        {children(
          <View className="min-h-12 flex-row items-center gap-2 py-3 pl-3">
            <Icon name={icon} size={18} color="accent" />
            <Text color={value ? 'title' : 'muted'} className="shrink">
              {value || (placeholder ?? t('states.notSet'))}
            </Text>
          </View>,
        )}
        {onClear && value ? (
          <View className="justify-center">
            <IconButton
              icon="close"
              color="muted"
              label={t('actions.clear', { label: fieldProps.label })}
              onPress={onClear}
            />
          </View>
        ) : null}
      </View>
    </Field>
  );
}
