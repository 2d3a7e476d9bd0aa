import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import type { PageSize } from '../../../domain/pdfInfo';
import { getServices } from '../../../services/Services';
import { FIXED_COLORS } from '../../../theme/palettes';
import { usePageTint } from './usePageTint';

interface PageImageProps {
  /** Null while the pager has not settled near this page. */
  uri: string | null;
  page: number;
  size: PageSize;
  /** The native view is laid out this many times larger than `size`, so that zoomed text stays sharp. */
  resolution: number;
  onError: () => void;
}

/** The drawn page in the theme's tint, or a blank numbered page until it has loaded. */
export const PageImage = memo(function PageImage(props: PageImageProps): ReactElement {
  const { uri, page, size, resolution, onError } = props;
  const { PdfPageView } = getServices();
  const tint = usePageTint();
  const [isLoaded, setIsLoaded] = useState(false);
  const markLoaded = useCallback(() => setIsLoaded(true), []);
  const drawnSize = { width: size.width * resolution, height: size.height * resolution };

  return (
    <>
      <View style={[styles.layer, styles.backdrop, { backgroundColor: tint.backdrop }]}>
        <View
          style={[styles.paper, drawnSize, { mixBlendMode: tint.blendMode, transform: [{ scale: 1 / resolution }] }]}
        >
          {uri !== null && <PdfPageView uri={uri} page={page} {...drawnSize} onLoad={markLoaded} onError={onError} />}
        </View>
        {(!isLoaded || uri === null) && (
          <View style={[styles.layer, styles.blank, { backgroundColor: tint.paper }]}>
            <Text variant="title" color={tint.ink}>
              {page}
            </Text>
          </View>
        )}
      </View>
      <View style={[styles.edge, { borderColor: tint.paper }]} />
    </>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
  backdrop: { isolation: 'isolate', overflow: 'hidden' },
  paper: { position: 'absolute', transformOrigin: 'top left', backgroundColor: FIXED_COLORS.white },
  // Covers the backdrop where it shows through the antialiased edge of the page.
  edge: { position: 'absolute', inset: -1, borderWidth: 2 },
  blank: { alignItems: 'center', justifyContent: 'center' },
});
