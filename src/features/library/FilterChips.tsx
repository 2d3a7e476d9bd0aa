import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { LIBRARY_FILTERS, type LibraryFilter } from '../../domain/library';
import { SPACING } from '../../theme/tokens';

const FILTER_LABELS: Record<LibraryFilter, string> = {
  all: 'All',
  pdf: 'PDFs',
  article: 'Articles',
  speed: 'Speed-reading',
};

export function FilterChips({
  filter,
  onChange,
}: {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {LIBRARY_FILTERS.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={FILTER_LABELS[option]}
          icon={option === 'speed' ? 'flash' : undefined}
          isSelected={option === filter}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
