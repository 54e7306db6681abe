import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { ProfileForm } from '../../features/members/ProfileForm';

export default function EditProfileScreen(): ReactElement {
  const { t } = useTranslation('members');
  return (
    <Screen title={t('edit.title')}>
      <MemberOnly>{(user) => <ProfileForm user={user} />}</MemberOnly>
    </Screen>
  );
}
