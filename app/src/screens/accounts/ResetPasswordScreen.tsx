import type { ReactElement } from 'react';
import { MailRouteGate } from '../../features/accounts/MailRouteGate';
import { PasswordReset } from '../../features/accounts/PasswordReset';

export default function ResetPasswordScreen(): ReactElement {
  return (
    <MailRouteGate purpose="reset_password">
      {(source) => <PasswordReset key={source.token} source={source} />}
    </MailRouteGate>
  );
}
