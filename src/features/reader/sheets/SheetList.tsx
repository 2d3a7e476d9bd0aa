import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/Card';

type SheetListProps<Item> = FlashListProps<Item> & {
  data: readonly Item[];
  emptyState: ReactElement | null;
  /** The item that the list opens at. */
  startIndex?: number;
};

/** The list that fills a tall sheet. */
export function SheetList<Item>({ emptyState, startIndex = 0, ...props }: SheetListProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  if (props.data.length === 0) {
    return (
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <View style={styles.list}>
      <FlashList
        ref={list}
        onLoad={() => startIndex > 0 && void list.current?.scrollToIndex({ index: startIndex })}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, empty: { flexGrow: 1 } });
