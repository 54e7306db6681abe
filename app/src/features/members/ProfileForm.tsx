import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { profileSchema } from '@sumbi/core/accounts/profile';
import type { User } from '@sumbi/core/accounts/user';
import { useState, type ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormErrorNotice } from '../../components/fields/FormErrorNotice';
import { FormTextField } from '../../components/fields/FormTextField';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { routes } from '../../config/routes';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../lib/navigation';
import { callApi } from '../../services/api/api';
import { queryClient } from '../../services/queryClient';
import { showToast } from '../../services/toast';
import { saveCurrentUser } from '../../stores/sessionStore';
import { PhotoField } from '../media/PhotoField';
import { useFormRecovery } from '../media/useFormRecovery';
import { IdentityFields } from './IdentityFields';

export function ProfileForm({ user }: { user: User }): ReactElement {
  const { handle, displayName, certLevel, bio, avatarKey } = user;
  const { t } = useTranslation(['members', 'common']);
  const isOnline = useIsOnline();
  const [isPhotoPending, setIsPhotoPending] = useState(false);
  const form = useSchemaForm(profileSchema, { handle, displayName, certLevel, bio, avatarKey });
  const { field: avatar } = useController({ control: form.control, name: 'avatarKey' });
  const updateStoredInput = useFormRecovery('profile', form);
  const releaseDiscardGuard = useDiscardGuard(form.formState.isDirty || isPhotoPending);
  const { submitForm, isPending, error } = useFormSubmit(form, async (body) => {
    await saveCurrentUser(await callApi(accountEndpoints.updateMe, { body }));
    // The name and avatar are part of the member's posts, comments and messages.
    void queryClient.invalidateQueries();
    showToast(t('edit.saved'));
    releaseDiscardGuard();
    goBack(routes.profile);
  });
  const footer = (
    <>
      <FormErrorNotice error={error} />
      <Button
        label={t('common:actions.save')}
        disabled={!isOnline || isPhotoPending}
        loading={isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <ScrollContent footer={footer}>
      <Card>
        <PhotoField
          label={t('edit.photo')}
          value={avatar.value ? { key: avatar.value } : null}
          onChange={(photo) => avatar.onChange(photo?.key ?? null)}
          onPendingChange={setIsPhotoPending}
          onPickerToggle={updateStoredInput}
        />
        <FormProvider {...form}>
          <IdentityFields />
        </FormProvider>
        <FormTextField
          multiline
          control={form.control}
          name="bio"
          label={t('edit.bio')}
          placeholder={t('edit.bioPlaceholder')}
        />
      </Card>
    </ScrollContent>
  );
}
