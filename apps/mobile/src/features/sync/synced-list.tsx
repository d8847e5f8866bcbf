import { FlashList } from '@shopify/flash-list';
import { type ComponentType, type ReactElement, useCallback } from 'react';
import { usePhoneStatus } from '../../session';
import { Loading } from '../../ui';
import { useSyncRefresh } from './sync-controls';

type Props<Item> = { items: readonly Item[]; Item: ComponentType<{ item: Item }>; empty: ReactElement };

const keyOf = ({ id }: { id: string }): string => id;
const FROM_THE_TOP = { disabled: true };

/**
 * A list that a pull refreshes, and that is not called empty during the first sync.
 * `items` must not come from a deferred value: FlashList changes its own state while rendering, so it throws
 * when React drops that render.
 */
export function SyncedList<Item extends { id: string }>({ items, Item, empty }: Props<Item>): ReactElement {
  const firstSync = usePhoneStatus((status) => status.lastSyncAt === null && status.syncing);
  return (
    <FlashList
      {...useSyncRefresh()}
      data={items}
      renderItem={useCallback(({ item }: { item: Item }) => <Item item={item} />, [Item])}
      keyExtractor={keyOf}
      drawDistance={250}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      ListEmptyComponent={firstSync ? null : empty}
      ListFooterComponent={firstSync ? Loading : null}
    />
  );
}
