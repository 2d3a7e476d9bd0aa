import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../components/bottomInset';
import { Screen } from '../../components/Screen';
import type { PageSize } from '../../domain/pdfInfo';
import { createThemedStyles } from '../../theme/theme';
import { FloatingActions } from './bars/FloatingActions';
import { ReaderFooter } from './bars/ReaderFooter';
import { ReaderHeader } from './bars/ReaderHeader';
import { PageView } from './page/PageView';
import { useReader, useReaderState } from './readerContext';
import { ReaderSheets } from './sheets/ReaderSheets';
import { TextView } from './text/TextView';

/** The bars' heights at the default text size, used until they are measured. */
const HEADER_HEIGHT = 57;
const FOOTER_HEIGHT = 109;
const MIN_FRAME_HEIGHT = 80;
const BAR_ENTERING = FadeIn.duration(160);
const BAR_EXITING = FadeOut.duration(160);

function useViewportSize(): [PageSize, (size: PageSize) => void] {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState({ width: width - insets.left - insets.right, height: height - insets.top });
  // A screen that another covers can be measured as empty.
  const updateSize = (next: PageSize): void => {
    const hasChanged = next.width !== size.width || next.height !== size.height;
    if (hasChanged && next.height > 0) setSize({ width: next.width, height: next.height });
  };
  return [size, updateSize];
}

/** The bars lie over the view, so that hiding them moves no text. */
export function ReaderLayout({ banner }: { banner: ReactNode }): ReactElement {
  const styles = useStyles();
  const reader = useReader();
  const viewMode = useReaderState((state) => state.viewMode);
  const areBarsVisible = useReaderState((state) => state.areBarsVisible);
  const [viewport, setViewport] = useViewportSize();
  const [headerHeight, setHeaderHeight] = useState(HEADER_HEIGHT);
  const [footerHeight, setFooterHeight] = useState(FOOTER_HEIGHT);
  const bottomInset = useBottomInset();

  const top = areBarsVisible ? headerHeight : 0;
  const bottom = bottomInset + (areBarsVisible ? footerHeight : 0);
  const frame = useMemo(
    () => ({ top, width: viewport.width, height: Math.max(MIN_FRAME_HEIGHT, viewport.height - top - bottom) }),
    [viewport, top, bottom],
  );

  return (
    <Screen isFullWidth>
      <View
        onTouchStart={reader.noteInteraction}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        {viewMode === 'page' ? (
          <PageView viewport={viewport} frame={frame} />
        ) : (
          <TextView frame={frame} topInset={headerHeight} bottomInset={footerHeight + bottomInset} />
        )}
        <FloatingActions bottom={bottom} />
        {areBarsVisible && (
          <>
            <Animated.View
              entering={BAR_ENTERING}
              exiting={BAR_EXITING}
              onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height || headerHeight)}
              style={[styles.bar, styles.header]}
            >
              <ReaderHeader />
              {banner}
            </Animated.View>
            <Animated.View
              entering={BAR_ENTERING}
              exiting={BAR_EXITING}
              style={[styles.bar, styles.footer, { paddingBottom: bottomInset }]}
            >
              <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height || footerHeight)}>
                <ReaderFooter isCompact={viewport.height < viewport.width} />
              </View>
            </Animated.View>
          </>
        )}
      </View>
      <ReaderSheets />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  bar: { position: 'absolute', left: 0, right: 0, borderColor: colors.border, backgroundColor: colors.background },
  header: { top: 0, borderBottomWidth: 1 },
  footer: { bottom: 0, borderTopWidth: 1 },
}));
