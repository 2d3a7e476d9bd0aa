import { memo, useMemo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfPageViewProps } from '../pdfPageView';

const MemoizedPdf = memo(Pdf);
const renderEmptyView = (): ReactElement => <View />;

function LoadedPage({ uri, page, width, height, onLoad, onError }: PdfPageViewProps): ReactElement {
  const source = useMemo(() => ({ uri }), [uri]);
  // iOS computes the fit only when a scale limit changes, from the page and frame that are current at that moment.
  // Raising the unused maximum after each page or layout change has it computed again.
  const [maxScale, setMaxScale] = useState(2);
  const refitPage = useMemo(() => (Platform.OS === 'ios' ? () => setMaxScale((scale) => scale + 1) : undefined), []);

  return (
    <View onLayout={refitPage} style={[styles.box, { width, height }]}>
      <MemoizedPdf
        source={source}
        page={page}
        singlePage
        spacing={0}
        fitPolicy={2}
        maxScale={maxScale}
        trustAllCerts={false}
        enableTextSelection={false}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        renderActivityIndicator={renderEmptyView}
        onLoadComplete={onLoad}
        onPageChanged={refitPage}
        onError={onError}
        style={styles.page}
      />
    </View>
  );
}

/**
 * Android reloads the document at any change of a native prop, and in `singlePage` mode has reset its page to 1 by
 * then. So a native view keeps its page for life, and takes its size from the box around it.
 */
export function NativePdfPage(props: PdfPageViewProps): ReactElement {
  return <LoadedPage key={`${props.page} ${props.uri}`} {...props} />;
}

const styles = StyleSheet.create({
  box: { pointerEvents: 'none' },
  page: { flex: 1, backgroundColor: 'transparent' },
});
