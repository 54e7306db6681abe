import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { layout } from '../../config/tokens';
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

function ListColumn({ flush, children }: { flush?: boolean; children: ReactNode }): ReactElement {
  return (
    <View
      className={flush ? 'w-full self-center' : 'w-full self-center px-4 pt-3'}
      style={{ maxWidth: layout.contentMaxWidth }}
    >
      {children}
    </View>
  );
}

/** A virtualized list in the centred column. Rows are recycled, so they must hold no state. */
export function ItemList<Item>({
  getKey,
  renderItem,
  header,
  flush,
  ...listProps
}: ItemListProps<Item>): ReactElement {
  const renderRow = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <ListColumn flush={flush}>{renderItem(item, index)}</ListColumn>
    ),
    [flush, renderItem],
  );
  return (
    <FlashList
      tabIndex={0}
      keyExtractor={getKey}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header ? <ListColumn flush={flush}>{header}</ListColumn> : null}
      keyboardShouldPersistTaps="handled"
      // Otherwise a row that is added at the top stays above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={listProps.data?.length ? ROWS_CONTAINER_STYLE : EMPTY_CONTAINER_STYLE}
      {...listProps}
    />
  );
}
