import type { LocalDive } from '@sumbi/core/dives/localDive';
import { EMPTY_DIVE_FILTER } from '@sumbi/core/dives/search';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/fields/SearchField';
import { Sheet } from '../../components/Sheet';
import { EmptyState } from '../../components/states/EmptyState';
import { DiveList } from './list/DiveList';
import { useFilteredDives } from './list/useFilteredDives';

interface DivePickerSheetProps {
  visible: boolean;
  onClose(): void;
  /** Called before `onClose`. */
  onSelect(dive: LocalDive): void;
}

function DivePicker({ onClose, onSelect }: DivePickerSheetProps): ReactElement {
  const { t } = useTranslation('logbook');
  const [text, setText] = useState('');
  const dives = useFilteredDives(useMemo(() => ({ ...EMPTY_DIVE_FILTER, text }), [text]));
  return (
    <>
      <SearchField label={t('search.label')} value={text} onChange={setText} className="mx-4" />
      <DiveList
        dives={dives}
        onOpen={(dive) => {
          onSelect(dive);
          onClose();
        }}
        ListEmptyComponent={
          <EmptyState
            icon="notebook-outline"
            title={t(text ? 'search.emptyTitle' : 'picker.emptyTitle')}
          />
        }
      />
    </>
  );
}

export function DivePickerSheet(props: DivePickerSheetProps): ReactElement {
  const { t } = useTranslation('logbook');
  return (
    <Sheet
      visible={props.visible}
      title={t('picker.title')}
      onClose={props.onClose}
      contentLayout="fill"
    >
      <DivePicker {...props} />
    </Sheet>
  );
}
