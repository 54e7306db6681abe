import { resortFieldsSchema, type ResortSettings } from '@sumbi/core/resorts/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormNumberField } from '../../components/fields/FormNumberField';
import { FormSheet, useSheetDiscardGuard } from '../../components/FormSheet';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUpdateResort } from './resortQueries';

const capacityFormSchema = resortFieldsSchema.pick({ dailyCapacity: true });

interface CapacitySheetProps {
  resort: ResortSettings;
  onClose(): void;
}

function CapacityForm({ resort, onClose }: CapacitySheetProps): ReactElement {
  const { t } = useTranslation(['resorts', 'common']);
  const { control, formState, handleSubmit } = useSchemaForm(capacityFormSchema, {
    dailyCapacity: resort.dailyCapacity,
  });
  const update = useUpdateResort(resort.id);
  useSheetDiscardGuard(formState.isDirty);
  return (
    <>
      <FormNumberField
        control={control}
        name="dailyCapacity"
        label={t('capacity.field')}
        hint={t('capacity.hint')}
        keyboardType="number-pad"
      />
      <Button
        label={t('common:actions.save')}
        loading={update.isPending}
        onPress={handleSubmit((values) => update.mutate(values, { onSuccess: onClose }))}
      />
    </>
  );
}

export function CapacitySheet(props: CapacitySheetProps): ReactElement {
  const { t } = useTranslation('resorts');
  return (
    <FormSheet title={t('capacity.title')} onClose={props.onClose}>
      <CapacityForm {...props} />
    </FormSheet>
  );
}
