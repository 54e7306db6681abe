import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { layout } from '../../config/tokens';
import { ContentColumn } from './ContentColumn';
import { ListCell } from './ListCell';

const ROWS_CONTAINER_STYLE = { paddingBottom: layout.floatingButtonClearance };
// Centres an empty, loading or error state, as on a screen without a list.
const EMPTY_CONTAINER_STYLE = { flexGrow: 1 };

export interface ItemListProps<Item> extends Omit<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor'
> {
  ref?: Ref<FlashListRef<Item>>;
  getKey(item: Item): string;
  renderItem(item: Item, index: number): ReactNode;
  header?: ReactNode;
  /** Removes the gutters and the gaps between rows. */
  flush?: boolean;
}

/** A virtualized list in the centred column. Rows are recycled, so they must hold no state. */
export function ItemList<Item>({
  getKey,
  renderItem,
  header,
  flush,
  ...listProps
}: ItemListProps<Item>): ReactElement {
  const rowClassName = flush ? undefined : 'px-4 pt-3';
  const renderRow = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <ContentColumn className={rowClassName}>{renderItem(item, index)}</ContentColumn>
    ),
    [rowClassName, renderItem],
  );
  return (
    <FlashList
      tabIndex={0}
      keyExtractor={getKey}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        header ? <ContentColumn className={rowClassName}>{header}</ContentColumn> : null
      }
      keyboardShouldPersistTaps="handled"
      // Otherwise a row that is added at the top stays above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={listProps.data?.length ? ROWS_CONTAINER_STYLE : EMPTY_CONTAINER_STYLE}
      {...listProps}
    />
  );
}
