import type { MemberSummary } from '@sumbi/core/accounts/user';
import type { ReportTarget } from '@sumbi/core/moderation/report';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { runAsMember } from '../../stores/signInIntentStore';
import { ReportSheet } from '../moderation/ReportSheet';
import { useBlockMember } from './useBlockMember';

interface MemberMenuProps {
  title: string;
  /** The member to offer Report and Block for. */
  member: (MemberSummary & { isBlocked?: boolean }) | null;
  /** Listed before Report and Block. */
  actions?: SheetAction[];
  onBlocked?(): void;
}

/** A header button with the actions on another member. */
export function MemberMenu({
  title,
  member,
  actions = [],
  onBlocked,
}: MemberMenuProps): ReactElement {
  const { t } = useTranslation(['members', 'moderation']);
  const blockMember = useBlockMember();
  const [isOpen, setIsOpen] = useState(false);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const allActions = [...actions];
  if (member) {
    allActions.push({
      label: t('moderation:report.titles.member'),
      icon: 'flag-outline',
      onPress: () => runAsMember(() => setReportTarget({ type: 'member', id: member.id })),
    });
  }
  if (member && !member.isBlocked) {
    allActions.push({
      label: t('block.block'),
      icon: 'account-cancel-outline',
      destructive: true,
      onPress: () => blockMember(member, onBlocked),
    });
  }
  return (
    <>
      <IconButton icon="dots-horizontal" label={title} onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title={title}
        actions={allActions}
        onClose={() => setIsOpen(false)}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
