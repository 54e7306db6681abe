import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SuggestedTextField } from '../SuggestedTextField';
import type { DiveFormValues, DiveTextName } from './diveFormValues';

interface NameFieldProps {
  name: DiveTextName;
  onSelect?(value: string): void;
}

/** A one-line text of the dive, with the values of earlier dives below it. */
export function NameField({ name, onSelect }: NameFieldProps): ReactElement {
  const { t } = useTranslation('logbook');
  const { field, fieldState } = useController<DiveFormValues, DiveTextName>({ name });
  return (
    <SuggestedTextField
      label={t(`fields.${name}`)}
      source={name}
      value={field.value}
      onChange={field.onChange}
      onSelect={onSelect}
      error={fieldState.error?.message}
    />
  );
}
