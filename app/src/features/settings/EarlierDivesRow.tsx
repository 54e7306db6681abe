import { preferencesSchema } from '@sumbi/core/accounts/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/fields/FormTextField';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { updatePreferences, usePreference } from '../../stores/preferenceStore';

const countFormSchema = z.object({
  earlierDiveCount: z
    .string()
    .normalize('NFKC')
    .trim()
    .refine((text) => /^\d+$/.test(text), 'invalid_dive_count')
    .transform(Number)
    .pipe(preferencesSchema.shape.earlierDiveCount),
});

function EarlierDivesForm({ onSaved }: { onSaved(): void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const form = useSchemaForm(countFormSchema, {
    earlierDiveCount: String(usePreference('earlierDiveCount')),
  });
  const saveCount = form.handleSubmit((changes) => {
    updatePreferences(changes);
    onSaved();
  });
  return (
    <>
      <Text>{t('earlierDives.explanation')}</Text>
      <FormTextField
        control={form.control}
        name="earlierDiveCount"
        label={t('earlierDives.count')}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={saveCount}
      />
      <Button label={t('common:actions.save')} onPress={saveCount} />
    </>
  );
}

export function EarlierDivesRow(): ReactElement {
  const { t } = useTranslation('settings');
  const [isEditing, setIsEditing] = useState(false);
  const firstDiveNo = usePreference('earlierDiveCount') + 1;
  return (
    <>
      <ListRow
        icon="counter"
        title={t('earlierDives.title')}
        subtitle={t('earlierDives.firstNumber', { diveNo: firstDiveNo })}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        visible={isEditing}
        title={t('earlierDives.title')}
        onClose={() => setIsEditing(false)}
      >
        <EarlierDivesForm onSaved={() => setIsEditing(false)} />
      </Sheet>
    </>
  );
}
