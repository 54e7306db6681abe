import {
  applicationDecisionSchema,
  type ApplicationDecision,
  type ResortApplication,
} from '@sumbi/core/resorts/application';
import { resortEndpoints } from '@sumbi/core/resorts/endpoints';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/fields/FormTextField';
import { FormSheet, useSheetDiscardGuard } from '../../components/FormSheet';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { callApi } from '../../services/api/api';
import { markModerationStale } from '../moderation/moderationQueries';
import { refreshResorts } from './resortQueries';

export interface PendingDecision {
  application: ResortApplication;
  decision: ApplicationDecision['decision'];
}

type DecisionSheetProps = PendingDecision & { onClose(): void };

function DecisionForm({ application, decision, onClose }: DecisionSheetProps): ReactElement {
  const { t } = useTranslation('resorts');
  const { control, formState, handleSubmit } = useSchemaForm(applicationDecisionSchema, {
    decision,
    note: '',
  });
  useSheetDiscardGuard(formState.isDirty);
  const request = useMutation({
    mutationFn: (body: ApplicationDecision) =>
      callApi(resortEndpoints.decideResortApplication, { params: { id: application.id }, body }),
    onSuccess: () => {
      markModerationStale();
      onClose();
    },
    onSettled: refreshResorts,
  });
  const isApproval = decision === 'approved';
  return (
    <>
      {isApproval && (
        <Text>{t('queue.approvalHint', { handle: application.applicant.handle })}</Text>
      )}
      <FormTextField control={control} name="note" label={t('queue.note')} multiline />
      <Button
        variant={isApproval ? 'primary' : 'danger'}
        label={t(isApproval ? 'queue.approve' : 'queue.reject')}
        loading={request.isPending}
        onPress={handleSubmit((values) => request.mutate(values))}
      />
    </>
  );
}

export function DecisionSheet(props: DecisionSheetProps): ReactElement {
  return (
    <FormSheet title={props.application.name} onClose={props.onClose}>
      <DecisionForm {...props} />
    </FormSheet>
  );
}
