import { useIsFocused } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { Button } from '../../../components/Button';
import { StateView } from '../../../components/StateView';
import { getPageSize, type PageSize } from '../../../domain/pdfInfo';
import type { Frame } from '../../../domain/reader/pageTransform';
import { usePdfInfo, usePdfUri } from '../../../stores/documentFiles';
import { documents } from '../../../stores/documents';
import { createThemedStyles } from '../../../theme/theme';
import { CANNOT_OPEN_TITLE, RemoveButton } from '../DocumentGate';
import { useReader, useReaderState } from '../readerContext';
import { useDebouncedValue } from '../useDebouncedValue';
import { PageSlot } from './PageSlot';
import { PAGE_ANIMATION } from './usePageZoom';

/** Native views get new pages only after the page has stayed the same this long, since loading one is costly. */
const SETTLE_DELAY_MS = 200;

/** Counts the returns to this screen. Android discards a covered page view, and would draw page 1 in its place. */
function useFocusCount(): number {
  const isFocused = useIsFocused();
  const [focus, setFocus] = useState({ isFocused, count: 0 });
  if (focus.isFocused !== isFocused) setFocus({ isFocused, count: focus.count + Number(isFocused) });
  return focus.count;
}

function DrawingFailure(): ReactElement {
  const reader = useReader();
  const hasText = useReaderState((state) => state.text !== null);
  return (
    <StateView isError icon="alert-circle-outline" title={CANNOT_OPEN_TITLE} message="Its pages can’t be drawn.">
      {hasText && <Button label="Read as text" onPress={() => reader.setViewMode('text')} />}
      <RemoveButton variant={hasText ? 'plain' : 'destructive'} />
    </StateView>
  );
}

/** The pager. It holds three native views at most: the settled page and its neighbours. */
export function PageView({ viewport, frame }: { viewport: PageSize; frame: Frame }): ReactElement {
  const styles = useStyles();
  const { documentId } = useReader();
  const uri = usePdfUri(documentId).data;
  const info = usePdfInfo(documentId);
  const page = useReaderState((state) => state.position.page ?? 1);
  const pageCount = Math.max(page, documents.useRow(documentId)?.pageCount ?? 1);
  const settledPage = useDebouncedValue(page, SETTLE_DELAY_MS);
  const focusCount = useFocusCount();
  const [failedUri, setFailedUri] = useState<string | null>();
  const reportFailure = useCallback(() => setFailedUri(uri), [uri]);

  /** The page at the centre of the screen; it has a fraction during a turn. */
  const pagerPosition = useSharedValue(page);
  useLayoutEffect(() => {
    pagerPosition.set(Math.abs(pagerPosition.get() - page) < 2 ? withTiming(page, PAGE_ANIMATION) : page);
  }, [pagerPosition, page]);

  if (!uri || failedUri === uri) return <DrawingFailure />;
  const pages = [...new Set([page, settledPage].flatMap((centre) => [centre - 1, centre, centre + 1]))]
    .filter((slotPage) => slotPage >= 1 && slotPage <= pageCount)
    .sort((first, second) => first - second);

  return (
    <View style={styles.pager}>
      {pages.map((slotPage) => (
        <PageSlot
          key={`${slotPage} ${focusCount}`}
          uri={Math.abs(slotPage - settledPage) <= 1 ? uri : null}
          page={slotPage}
          pageCount={pageCount}
          pageSize={info && getPageSize(info, slotPage)}
          isCurrent={slotPage === page}
          viewport={viewport}
          frame={frame}
          pagerPosition={pagerPosition}
          onError={reportFailure}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  pager: { flex: 1, overflow: 'hidden', backgroundColor: isDark ? colors.background : colors.muted },
}));
