import type { ReactElement } from 'react';
import { MailRouteGate } from '../../features/accounts/MailRouteGate';
import { MailSignIn } from '../../features/accounts/MailSignIn';

export default function VerifyScreen(): ReactElement {
  return (
    <MailRouteGate purpose="sign_in">
      {(source) => <MailSignIn key={source.token} source={source} />}
    </MailRouteGate>
  );
}
