import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, Text as NativeText } from 'react-native';
import { useStore } from 'zustand';
import { StateView } from '../../../components/StateView';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { formatCount } from '../../../domain/formatting';
import { MAX_QUERY_LENGTH, type SearchHit } from '../../../domain/reader/search';
import { reportError } from '../../../stores/toasts';
import { getMarkColor } from '../../../theme/readerColors';
import { useTheme } from '../../../theme/theme';
import { FONTS, SPACING } from '../../../theme/tokens';
import type { SearchState } from '../DocumentSearch';
import { useReader, useReaderState } from '../readerContext';
import { useDebouncedValue } from '../useDebouncedValue';
import { formatLocation } from '../formatLocation';
import { SheetList } from './SheetList';

const TYPING_DELAY_MS = 150;

function SearchField(): ReactElement {
  const { search } = useReader();
  const text = useReaderState((state) => state.text);
  const [query, setQuery] = useState(search.store.getState().query);
  const [isInitiallyEmpty] = useState(query === '');
  const typedQuery = useDebouncedValue(query, TYPING_DELAY_MS);
  useEffect(() => {
    if (text && typedQuery !== search.store.getState().query) search.runSearch(text, typedQuery).catch(reportError);
  }, [search, text, typedQuery]);
  return (
    <TextField
      label="Search this document"
      placeholder="Search this document"
      isLabelHidden
      isClearable
      icon="search-outline"
      autoFocus={isInitiallyEmpty}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      value={query}
      onChangeText={setQuery}
    />
  );
}

function HitRow({ hit, index }: { hit: SearchHit; index: number }): ReactElement {
  const reader = useReader();
  const theme = useTheme();
  const { before, match, after } = hit.excerpt;
  const location = formatLocation({ page: hit.page, wordIndex: hit.firstWordIndex }, reader.state.text?.wordCount ?? 0);
  const openHit = (): void => {
    Keyboard.dismiss();
    reader.jumpToHit(index).catch(reportError);
  };
  return (
    <Touchable
      aria-label={`${location}, ${before}${match}${after}`}
      feedback="dim"
      onPress={openHit}
      style={styles.row}
    >
      <Text variant="caption" tone="textSecondary">
        {location}
      </Text>
      <Text numberOfLines={2} style={styles.excerpt}>
        {before && `…${before}`}
        <NativeText style={[styles.match, { backgroundColor: getMarkColor(theme, 'searchHit') }]}>{match}</NativeText>
        {after && `${after}…`}
      </Text>
    </Touchable>
  );
}

function NoHitsState({ status, query }: SearchState): ReactElement {
  if (status === 'searching') return <StateView isLoading title="Searching…" />;
  if (status === 'idle') {
    return (
      <StateView icon="search-outline" title="Find a word or phrase" message="Capitals and accents don’t matter." />
    );
  }
  return (
    <StateView
      icon="search-outline"
      title="No matches"
      message={`“${query.trim()}” isn’t in this document. Check the spelling, or try fewer words.`}
    />
  );
}

function SearchResults(): ReactElement {
  const state = useStore(useReader().search.store);
  const { hits, status, hitIndex } = state;
  const count = formatCount(hits.length, 'match', 'matches');
  const summaries = { idle: '', searching: `${count} so far…`, complete: count, truncated: `The first ${count}` };
  return (
    <>
      {hits.length > 0 && (
        <Text role="status" variant="label" tone="textSecondary">
          {summaries[status]}
        </Text>
      )}
      <SheetList
        data={hits}
        startIndex={hitIndex ?? 0}
        renderItem={({ item, index }) => <HitRow hit={item} index={index} />}
        emptyState={<NoHitsState {...state} />}
      />
    </>
  );
}

export function SearchPanel(): ReactElement {
  return (
    <>
      <SearchField />
      <SearchResults />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, gap: 2 },
  excerpt: { fontFamily: FONTS.regular },
  match: { fontFamily: FONTS.semibold },
});
