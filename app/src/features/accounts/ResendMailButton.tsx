import type { MailPurpose } from '@sumbi/core/accounts/mailLinks';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { showToast } from '../../services/toast';
import { requestMail } from './useMailRequest';

export function ResendMailButton({
  purpose,
  email,
}: {
  purpose: MailPurpose;
  email: string;
}): ReactElement {
  const { t } = useTranslation('accounts');
  const { mutate, isPending } = useMutation({
    mutationFn: () => requestMail(purpose, email),
    onSuccess: () => showToast(t('mail.resent')),
  });
  return (
    <Button
      variant="text"
      label={t('mail.resend')}
      loading={isPending}
      onPress={mutate}
      className="-my-2"
    />
  );
}
