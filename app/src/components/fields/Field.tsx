import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** The label above a control, and the error or hint below it. */
export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  const { label, hint, error, className, children } = props;
  return (
    <View className={clsx('gap-1.5', className)}>
      <Text variant="label" color="body">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {!error && hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
