import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {useCallback, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '@/shared/theme';
import {CardRow} from './Card';
import {listContentStyle} from './Screen';

// Rows reorder as they are scanned, and the list must not scroll after them.
const FIXED_SCROLL_OFFSET = {disabled: true};

interface VirtualCardListProps<Item> {
  items: readonly Item[];
  getKey(item: Item, index: number): string;
  renderRow(item: Item): ReactElement;
  header: ReactNode;
  footer?: ReactNode;
}

/** A `CardList` of any length that scrolls with its header and footer. Its `Screen` must not scroll. */
export function VirtualCardList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
}: VirtualCardListProps<Item>) {
  const renderItem = useCallback(
    ({item, index}: ListRenderItemInfo<Item>) => (
      <CardRow isFirst={index === 0} isLast={index === items.length - 1}>
        {renderRow(item)}
      </CardRow>
    ),
    [items.length, renderRow],
  );

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        footer ? <View style={styles.footer}>{footer}</View> : null
      }
      contentContainerStyle={listContentStyle}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
  footer: {gap: spacing.md, paddingTop: spacing.md},
});
