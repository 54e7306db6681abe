import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { Pill } from '../../components/Pill';
import { useBlockedMembers } from '../../features/members/memberQueries';
import { MemberRow } from '../../features/members/MemberRow';
import { useUnblockMember } from '../../features/members/useBlockMember';
import { useIsOnline } from '../../hooks/useIsOnline';

function BlockedMemberList(): ReactElement {
  const { t } = useTranslation('members');
  const isOnline = useIsOnline();
  const unblockMember = useUnblockMember();
  return (
    <PagedList
      query={useBlockedMembers()}
      getKey={(member) => member.id}
      renderItem={(member) => (
        <Card flush>
          <MemberRow
            member={member}
            trailing={
              <Pill
                label={t('block.unblock')}
                accessibilityLabel={t('block.unblockMember', { name: member.displayName })}
                disabled={!isOnline || unblockMember.isPending}
                onPress={() => unblockMember.mutate(member)}
              />
            }
          />
        </Card>
      )}
      emptyState={{
        icon: 'account-cancel-outline',
        title: t('block.emptyTitle'),
        hint: t('block.emptyHint'),
      }}
    />
  );
}

export default function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation('members');
  return (
    <Screen title={t('block.listTitle')}>
      <MemberOnly>{() => <BlockedMemberList />}</MemberOnly>
    </Screen>
  );
}
