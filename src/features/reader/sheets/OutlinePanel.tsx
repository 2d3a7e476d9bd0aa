import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { BookmarkList } from './BookmarkList';
import { ContentsList } from './ContentsList';
import { HighlightList } from './HighlightList';

const TABS = [
  { value: 'contents', label: 'Contents' },
  { value: 'bookmarks', label: 'Bookmarks' },
  { value: 'highlights', label: 'Highlights' },
] as const;

const LISTS = { contents: ContentsList, bookmarks: BookmarkList, highlights: HighlightList };

export function OutlinePanel(): ReactElement {
  const [tab, setTab] = useState<keyof typeof LISTS>('contents');
  const List = LISTS[tab];
  return (
    <>
      <SegmentedControl label="Show" options={TABS} value={tab} onChange={setTab} />
      <List />
    </>
  );
}
