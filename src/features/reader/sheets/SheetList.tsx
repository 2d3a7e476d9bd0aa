import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/Card';

type SheetListProps<Item> = FlashListProps<Item> & { data: readonly Item[]; emptyState: ReactElement | null };

/** The list that fills a tall sheet. */
export function SheetList<Item>({ emptyState, ...props }: SheetListProps<Item>): ReactElement {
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
