import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { MenuEditor } from '../../features/settings/MenuEditor';

export default function MenuEditorScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('menu.title')}>
      <MemberOnly hint={t('guestHint')}>{() => <MenuEditor />}</MemberOnly>
    </Screen>
  );
}
