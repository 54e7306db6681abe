import { moderationEndpoints } from '@sumbi/core/moderation/endpoints';
import {
  REPORT_REASONS,
  reportDetailsSchema,
  type ReportInput,
  type ReportTarget,
} from '@sumbi/core/moderation/report';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/fields/FormTextField';
import { FormSheet, useSheetDiscardGuard } from '../../components/FormSheet';
import { PillGroup } from '../../components/PillGroup';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { callApi } from '../../services/api/api';
import { showToast } from '../../services/toast';

function ReportForm({ target, onSent }: { target: ReportTarget; onSent(): void }): ReactElement {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const { control, formState, handleSubmit } = useSchemaForm(reportDetailsSchema, { note: '' });
  const { value: reason, onChange: setReason } = useController({ control, name: 'reason' }).field;
  useSheetDiscardGuard(formState.dirtyFields.note === true);
  const { mutate: sendReport, isPending } = useMutation({
    mutationFn: (body: ReportInput) => callApi(moderationEndpoints.createReport, { body }),
    onSuccess: () => {
      showToast(t('report.sent'));
      onSent();
    },
  });
  return (
    <>
      <Text color="muted">{t('report.hint')}</Text>
      <PillGroup
        label={t('report.reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <FormTextField multiline control={control} name="note" label={t('report.note')} />
      <Button
        label={t('report.send')}
        disabled={!reason || !isOnline}
        loading={isPending}
        onPress={handleSubmit((details) =>
          sendReport({ ...details, targetType: target.type, targetId: target.id }),
        )}
      />
    </>
  );
}

interface ReportSheetProps {
  /** Null closes the sheet. Set it through `runAsMember`, because only members can report. */
  target: ReportTarget | null;
  onClose(): void;
}

export function ReportSheet({ target, onClose }: ReportSheetProps): ReactElement | null {
  const { t } = useTranslation('moderation');
  if (!target) return null;
  return (
    <FormSheet title={t(`report.titles.${target.type}`)} onClose={onClose}>
      <ReportForm target={target} onSent={onClose} />
    </FormSheet>
  );
}
