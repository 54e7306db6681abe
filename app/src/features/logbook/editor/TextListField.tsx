import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/Pill';
import { collectTexts, type DiveFormValues } from './diveFormValues';
import { ListField } from './ListField';

interface TextListFieldProps {
  name: 'equipment' | 'tags';
  /** Offered as a whole while the list is empty. */
  lastUsedItems?: string[];
}

export function TextListField({ name, lastUsedItems }: TextListFieldProps): ReactElement {
  const { t } = useTranslation('logbook');
  const { field, fieldState } = useController<DiveFormValues, typeof name>({ name });
  const { items, text } = field.value;
  return (
    <ListField
      label={t(`fields.${name}`)}
      placeholder={t(`editor.placeholders.${name}`)}
      source={name}
      items={items.map((item) => ({ name: item, label: item }))}
      text={text}
      error={fieldState.error?.message}
      onChangeText={(newText) => field.onChange({ items, text: newText })}
      onAddText={() => field.onChange({ items: collectTexts(field.value), text: '' })}
      onAddSuggestion={(item) => field.onChange({ items: [...items, item], text: '' })}
      onRemove={(removedIndex) =>
        field.onChange({ items: items.filter((_, index) => index !== removedIndex), text })
      }
    >
      {lastUsedItems && items.length === 0 && (
        <Pill
          icon="content-copy"
          label={t('editor.sameAsLastDive')}
          onPress={() => field.onChange({ items: lastUsedItems, text })}
        />
      )}
    </ListField>
  );
}
