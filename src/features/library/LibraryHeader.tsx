import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Header, HeaderAction } from '../../components/Header';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { LIBRARY_SORTS, type LibrarySort } from '../../domain/library';
import { reportError } from '../../stores/toasts';
import { isShelfView, librarySort } from './libraryPreferences';

const SORT_LABELS: Record<LibrarySort, string> = { opened: 'Recently opened', added: 'Recently added', title: 'Title' };

interface LibraryHeaderProps {
  query: string;
  onChangeQuery: (query: string) => void;
  streak: ReactNode;
}

export function LibraryHeader({ query, onChangeQuery, streak }: LibraryHeaderProps): ReactElement {
  const [isSortOpen, setIsSortOpen] = useState(false);
  const sort = librarySort.useValue();
  const isShelf = isShelfView.useValue();

  function chooseSort(chosen: LibrarySort): void {
    setIsSortOpen(false);
    librarySort.set(chosen).catch(reportError);
  }

  const actions = (
    <>
      {streak}
      <HeaderAction label="Sort" icon="swap-vertical" onPress={() => setIsSortOpen(true)} />
      <HeaderAction
        label={isShelf ? 'Show as list' : 'Show as shelf'}
        icon={isShelf ? 'list-outline' : 'grid-outline'}
        onPress={() => isShelfView.set(!isShelf).catch(reportError)}
      />
    </>
  );
  return (
    <>
      <Header title="Library" actions={actions}>
        <TextField
          label="Search"
          isLabelHidden
          isClearable
          icon="search"
          placeholder="Search your library"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={onChangeQuery}
        />
      </Header>
      <Sheet isOpen={isSortOpen} title="Sort by" onClose={() => setIsSortOpen(false)}>
        <View role="radiogroup" aria-label="Sort by">
          {LIBRARY_SORTS.map((option) => (
            <Row
              key={option}
              title={SORT_LABELS[option]}
              isChosen={option === sort}
              onPress={() => chooseSort(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
