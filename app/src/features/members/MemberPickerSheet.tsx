import type { MemberSummary } from '@sumbi/core/accounts/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/fields/SearchField';
import { PagedList } from '../../components/layout/PagedList';
import { Sheet } from '../../components/Sheet';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useCurrentUser } from '../../stores/sessionStore';
import { useMemberSearch } from './memberQueries';
import { MemberRow } from './MemberRow';

interface MemberPickerSheetProps {
  visible: boolean;
  title?: string;
  onClose(): void;
  /** Called after the sheet has closed itself. */
  onSelect(member: MemberSummary): void;
}

function MemberSearchList({ onSelect }: Pick<MemberPickerSheetProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation('members');
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const membersQuery = useMemberSearch(debouncedText, useCurrentUser()?.id);
  return (
    <>
      <SearchField
        label={t('picker.search')}
        value={searchText}
        onChange={setSearchText}
        className="mx-4 mb-2"
      />
      <PagedList
        flush
        query={membersQuery}
        getKey={(member) => member.id}
        renderItem={({ isFollowing, ...member }) => (
          <MemberRow member={member} trailing={null} onPress={() => onSelect(member)} />
        )}
        emptyState={{
          icon: 'account-search-outline',
          title: t(debouncedText ? 'picker.noMatchTitle' : 'picker.emptyTitle'),
          hint: t(debouncedText ? 'picker.noMatchHint' : 'picker.emptyHint'),
        }}
      />
    </>
  );
}

/** Picks another member: one whom the viewer follows, or any by search. */
export function MemberPickerSheet(props: MemberPickerSheetProps): ReactElement {
  const { visible, title, onClose, onSelect } = props;
  const { t } = useTranslation('members');
  return (
    <Sheet
      visible={visible}
      title={title ?? t('picker.title')}
      onClose={onClose}
      contentLayout="fill"
    >
      <MemberSearchList
        onSelect={(member) => {
          onClose();
          onSelect(member);
        }}
      />
    </Sheet>
  );
}
