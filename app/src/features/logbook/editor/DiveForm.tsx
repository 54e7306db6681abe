import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/fields/FormTextField';
import { Columns } from '../../../components/layout/Columns';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { BuddyField } from './BuddyField';
import { ExtraFields } from './ExtraFields';
import { FoldedCard } from './FoldedCard';
import { FormUnitsContext } from './formUnits';
import { GearFields } from './GearFields';
import { MeasurementTile } from './MeasurementTile';
import { PhotoSection } from './PhotoSection';
import { PlaceFields } from './PlaceFields';
import { StartFields } from './StartFields';
import { useDiveForm, type DiveFormOptions } from './useDiveForm';

function SaveButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { isValid, isSubmitting } = useFormState();
  return (
    <Button
      icon="check"
      label={t('actions.save')}
      disabled={!isValid}
      loading={isSubmitting}
      onPress={onPress}
    />
  );
}

/** Each field subscribes to its own value, so that a key press renders only that field. */
export function DiveForm({
  children,
  ...options
}: DiveFormOptions & { children: ReactNode }): ReactElement {
  const { t } = useTranslation('logbook');
  const { form, draft, saveDive } = useDiveForm(options);
  return (
    <FormProvider {...form}>
      <FormUnitsContext value={draft.units}>
        <ScrollContent footer={<SaveButton onPress={saveDive} />}>
          {children}
          <View className="gap-3">
            <Columns>
              <MeasurementTile
                isRequired
                name="maxDepthM"
                nextName="bottomMin"
                autoFocus={draft.values.maxDepthM === ''}
              />
              <MeasurementTile isRequired name="bottomMin" nextName="waterTempC" />
            </Columns>
            <Columns>
              <MeasurementTile name="waterTempC" nextName="visibilityM" />
              <MeasurementTile name="visibilityM" />
            </Columns>
          </View>
          <Card>
            <StartFields />
            <PlaceFields />
          </Card>
          <Card>
            <BuddyField />
          </Card>
          <Card>
            <FormTextField
              multiline
              control={form.control}
              name="notes"
              label={t('fields.notes')}
              placeholder={t('editor.placeholders.notes')}
            />
            <PhotoSection diveId={draft.id} />
          </Card>
          <FoldedCard
            icon="diving-scuba-tank"
            title={t('sections.gear')}
            hint={t('editor.gearHint')}
            fieldNames={['tanks', 'weightKg', 'suit', 'equipment']}
          >
            <GearFields />
          </FoldedCard>
          <FoldedCard
            icon="tune-variant"
            title={t('editor.extras')}
            hint={t('editor.extrasHint')}
            fieldNames={['avgDepthM', 'tripName', 'resortName', 'tags']}
          >
            <ExtraFields />
          </FoldedCard>
        </ScrollContent>
      </FormUnitsContext>
    </FormProvider>
  );
}
