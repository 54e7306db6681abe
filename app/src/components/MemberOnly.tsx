import type { User } from '@sumbi/core/accounts/user';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../stores/sessionStore';
import { runAsMember } from '../stores/signInIntentStore';
import type { IconName } from './Icon';
import { EmptyState } from './states/EmptyState';

interface MemberOnlyProps {
  icon?: IconName;
  /** Tells a guest what signing in gives them here. */
  hint?: string;
  children(user: User): ReactNode;
}

/** Shows a guest the way to Sign-in, from which they return to this screen. */
export function MemberOnly({
  icon = 'account-outline',
  hint,
  children,
}: MemberOnlyProps): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  // The key keeps one account's component state from reaching the next.
  if (user) return <Fragment key={user.id}>{children(user)}</Fragment>;
  return (
    <EmptyState
      icon={icon}
      title={t('states.signInTitle')}
      hint={hint}
      action={{ label: t('actions.signIn'), onPress: () => runAsMember(() => undefined) }}
    />
  );
}
