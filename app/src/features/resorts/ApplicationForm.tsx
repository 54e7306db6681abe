import type { Resort } from '@sumbi/core/places/resort';
import { evidenceSchema, resortListingSchema } from '@sumbi/core/resorts/application';
import { resortEndpoints } from '@sumbi/core/resorts/endpoints';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/fields/FormTextField';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { routes } from '../../config/routes';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../lib/navigation';
import { callApi } from '../../services/api/api';
import { useBookingTexts } from '../bookings/useBookingTexts';
import { OwnApplications } from './OwnApplications';
import { PositionField } from './PositionField';
import { refreshResorts } from './resortQueries';

const applicationFormSchema = resortListingSchema.extend({ evidence: evidenceSchema });

/** Applies to claim `claimedResort`, or without it to list a new resort. */
export function ApplicationForm({ claimedResort }: { claimedResort?: Resort }): ReactElement {
  const { t } = useTranslation(['resorts', 'common']);
  const { getResortName } = useBookingTexts();
  const isOnline = useIsOnline();
  const [id] = useState(() => randomUUID());
  const { name = '', lat, lng } = claimedResort ?? {};
  const form = useSchemaForm(applicationFormSchema, { name, lat, lng, evidence: '' });
  const { control } = form;
  const application = useMutation({
    mutationFn: ({ evidence, ...listing }: z.output<typeof applicationFormSchema>) => {
      const subject = claimedResort ? { resortId: claimedResort.id } : { listing };
      return callApi(resortEndpoints.createResortApplication, {
        body: { id, evidence, ...subject },
      });
    },
    onSuccess: refreshResorts,
  });
  useDiscardGuard(form.formState.isDirty && !application.isSuccess);

  if (application.isSuccess) {
    return (
      <EmptyState
        icon="check-circle-outline"
        tone="success"
        title={t('apply.sentTitle')}
        hint={t('apply.sentHint')}
        action={{ label: t('common:actions.done'), onPress: () => goBack(routes.bookings) }}
      />
    );
  }
  const submitButton = (
    <Button
      label={t('apply.submit')}
      disabled={!isOnline}
      loading={application.isPending}
      onPress={form.handleSubmit((values) => application.mutate(values))}
    />
  );
  return (
    <FormProvider {...form}>
      <ScrollContent footer={submitButton}>
        <OwnApplications />
        <Card title={claimedResort ? getResortName(claimedResort) : t('apply.newResort')}>
          <Text>{t(claimedResort ? 'apply.claimHint' : 'apply.listingHint')}</Text>
          {!claimedResort && (
            <>
              <FormTextField control={control} name="name" label={t('page.name')} />
              <PositionField />
            </>
          )}
          <FormTextField
            control={control}
            name="evidence"
            label={t('apply.evidence')}
            hint={t('apply.evidenceHint')}
            multiline
          />
        </Card>
      </ScrollContent>
    </FormProvider>
  );
}
