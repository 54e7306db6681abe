import { getUnitSymbol } from '@sumbi/core/dives/units';
import { DIFFICULTIES } from '@sumbi/core/places/place';
import type { SiteFields } from '@sumbi/core/places/site';
import {
  buildSiteFormValues,
  createSiteFormSchema,
  type SiteFormResult,
} from '@sumbi/core/places/siteForm';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/fields/FormTextField';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Notice } from '../../../components/Notice';
import { PillGroup } from '../../../components/PillGroup';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { reportInvalidInput, useSchemaForm } from '../../../hooks/useSchemaForm';
import { usePreference } from '../../../stores/preferenceStore';
import { PositionFields } from './PositionFields';

interface SiteFormProps {
  /** Null for a new site. */
  original: SiteFields | null;
  /** A correction has a note for the moderator and needs the server. */
  isCorrection?: boolean;
  isSaving: boolean;
  /** Call `allowLeaving` after a save, so that the screen closes without asking about the input. */
  onSubmit(result: SiteFormResult, allowLeaving: () => void): void;
}

export function SiteForm({
  original,
  isCorrection,
  isSaving,
  onSubmit,
}: SiteFormProps): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const units = usePreference('units');
  const isOnline = useIsOnline();
  const form = useSchemaForm(
    createSiteFormSchema(original, units),
    buildSiteFormValues(original, units),
  );
  const {
    control,
    formState: { isDirty },
  } = form;
  const allowLeaving = useDiscardGuard(isDirty);
  const { value: difficulty, onChange: setDifficulty } = useController({
    control,
    name: 'difficulty',
  }).field;

  const submitButton = (
    <Button
      label={isCorrection ? t('proposal.send') : t('common:actions.save')}
      disabled={isCorrection && (!isOnline || !isDirty)}
      loading={isSaving}
      onPress={form.handleSubmit((result) => onSubmit(result, allowLeaving), reportInvalidInput)}
    />
  );
  return (
    <ScrollContent footer={submitButton}>
      {isCorrection ? (
        <Notice message={t('editor.correctionHint')} />
      ) : (
        <Notice icon="lock-outline" message={t('editor.privateHint')} />
      )}
      <Card>
        <FormTextField control={control} name="name" label={t('fields.name')} />
      </Card>
      <Card title={t('fields.position')}>
        <PositionFields form={form} />
      </Card>
      <Card title={t('editor.details')}>
        <FormTextField
          control={control}
          name="maxDepth"
          label={t('fields.maxDepthM')}
          hint={t('editor.optionalHint')}
          suffix={getUnitSymbol('length', units)}
          inputMode="decimal"
        />
        <PillGroup
          label={t('fields.difficulty')}
          options={DIFFICULTIES.map((value) => ({ value, label: t(`difficulties.${value}`) }))}
          value={difficulty}
          onChange={setDifficulty}
          onClear={() => setDifficulty(null)}
        />
        <FormTextField
          control={control}
          name="description"
          label={t('fields.description')}
          multiline
        />
      </Card>
      {isCorrection && (
        <Card>
          <FormTextField
            control={control}
            name="note"
            label={t('editor.note')}
            hint={t('editor.noteHint')}
            multiline
          />
        </Card>
      )}
    </ScrollContent>
  );
}
