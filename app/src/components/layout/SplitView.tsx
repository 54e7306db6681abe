import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { SplitSelection } from '../../hooks/useSplitSelection';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Button } from '../Button';

interface SplitViewProps {
  selection: SplitSelection;
  list: ReactNode;
  renderDetail(id: string): ReactNode;
  /** Fills the detail pane while nothing is selected. */
  placeholder: ReactNode;
}

/**
 * List and detail side by side on a wide window. Both panes stay mounted when the window narrows,
 * so folding a phone keeps the scroll position and typed text.
 */
export function SplitView({
  selection,
  list,
  renderDetail,
  placeholder,
}: SplitViewProps): ReactElement {
  const { t } = useTranslation();
  const { isSplit } = useWindowLayout();
  const { selectedId, closeItem } = selection;
  const showsOnlyDetail = !isSplit && selectedId !== undefined;
  useHardwareBack(closeItem, showsOnlyDetail);
  return (
    <View className="flex-1 flex-row">
      <View
        testID="list-pane"
        className={clsx(
          isSplit ? 'w-[46%] max-w-[520px] border-r border-border' : 'flex-1',
          showsOnlyDetail && 'hidden',
        )}
      >
        {list}
      </View>
      {(isSplit || showsOnlyDetail) && (
        <View testID="detail-pane" key={selectedId} className="flex-1">
          {showsOnlyDetail && (
            <Button
              variant="text"
              icon="arrow-left"
              label={t('actions.back')}
              onPress={closeItem}
              className="self-start"
            />
          )}
          {selectedId ? renderDetail(selectedId) : placeholder}
        </View>
      )}
    </View>
  );
}
