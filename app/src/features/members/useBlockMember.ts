import type { MemberSummary } from '@sumbi/core/accounts/user';
import { memberEndpoints } from '@sumbi/core/members/endpoints';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../components/ConfirmHost';
import { callApi } from '../../services/api/api';
import { queryClient } from '../../services/queryClient';
import { showToast } from '../../services/toast';
import { runAsMember } from '../../stores/signInIntentStore';
import { messageKeys } from '../messages/messageKeys';
import { recordFollowState } from './followStore';

type NamedMember = Pick<MemberSummary, 'id' | 'displayName'>;

/** A block changes what almost every list shows. */
function refreshAllQueries(): void {
  // A refetch only adds to a loaded message history.
  void queryClient.resetQueries({ queryKey: messageKeys.all });
  void queryClient.invalidateQueries();
}

/** Returns a function that asks for confirmation, blocks `member` and then calls `onBlocked`. */
export function useBlockMember(): (member: NamedMember, onBlocked?: () => void) => void {
  const { t } = useTranslation('members');
  const { mutate } = useMutation({
    mutationFn: ({ member }: { member: NamedMember; onBlocked?(): void }) =>
      callApi(memberEndpoints.blockMember, { params: { id: member.id } }),
    onSuccess: (_response, { member, onBlocked }) => {
      recordFollowState(member.id, false);
      showToast(t('block.blocked', { name: member.displayName }));
      onBlocked?.();
      refreshAllQueries();
    },
  });
  return (member, onBlocked) =>
    runAsMember(async () => {
      const isConfirmed = await confirmAction({
        title: t('block.confirmTitle', { name: member.displayName }),
        message: t('block.confirmMessage'),
        confirmLabel: t('block.block'),
        destructive: true,
      });
      if (isConfirmed) mutate({ member, onBlocked });
    });
}

export function useUnblockMember(): UseMutationResult<unknown, Error, NamedMember> {
  const { t } = useTranslation('members');
  return useMutation({
    mutationFn: (member: NamedMember) =>
      callApi(memberEndpoints.unblockMember, { params: { id: member.id } }),
    onSuccess: (_response, member) => {
      showToast(t('block.unblocked', { name: member.displayName }));
      refreshAllQueries();
    },
  });
}
