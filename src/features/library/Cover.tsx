import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { Text } from '../../components/Text';
import type { DocumentRecord } from '../../domain/records';
import { useCoverUri } from '../../stores/documentFiles';
import { COVER_COLORS, FIXED_COLORS, applyOpacity } from '../../theme/palettes';
import { createThemedStyles } from '../../theme/theme';
import { READING_FONT_FAMILIES } from '../../theme/tokens';

const COVER_ASPECT_RATIO = 0.72;
const MIN_FRAMED_WIDTH = 72;

function chooseCoverColor(title: string): string {
  const hash = Array.from(title).reduce((total, character) => (total * 31 + character.codePointAt(0)!) >>> 0, 0);
  return COVER_COLORS[hash % COVER_COLORS.length]!;
}

function getInitial(title: string): string {
  const [initial = ''] = splitGraphemes(title.slice(Math.max(0, title.search(/[\p{L}\p{N}]/u))));
  return initial.toUpperCase();
}

/** A PDF's first page, or else the title's initial on a colour chosen by the title. */
export function Cover({ document, width }: { document: DocumentRecord; width: number }): ReactElement {
  const styles = useStyles();
  const uri = useCoverUri(document.id);
  // Kept as a URI because a list reuses the component for other documents.
  const [landscapeUri, setLandscapeUri] = useState<string | null>(null);
  const isLandscape = !!uri && uri === landscapeUri;
  const fontSize = width * 0.42;
  const fill = uri ? styles.page : { backgroundColor: chooseCoverColor(document.title) };
  return (
    <View
      aria-hidden
      style={[styles.cover, { width, borderRadius: 5 + width / 20 }, fill, isLandscape && styles.letterbox]}
    >
      {uri ? (
        <Image
          source={uri}
          recyclingKey={document.id}
          contentFit={isLandscape ? 'contain' : 'cover'}
          contentPosition={isLandscape ? 'center' : 'top'}
          onLoad={({ source }) => source.width > source.height && setLandscapeUri(uri)}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <View style={styles.spine} />
          {width >= MIN_FRAMED_WIDTH && <View style={styles.frame} />}
          <Text
            color={FIXED_COLORS.white}
            allowFontScaling={false}
            style={[styles.initial, { fontSize, lineHeight: fontSize * 1.4 }]}
          >
            {getInitial(document.title)}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  page: { borderWidth: 1, borderColor: applyOpacity(colors.textSecondary, 0.3), backgroundColor: FIXED_COLORS.white },
  letterbox: { backgroundColor: colors.border },
  frame: {
    position: 'absolute',
    top: '7%',
    right: '9%',
    bottom: '7%',
    left: '15%',
    borderRadius: 3,
    borderWidth: 1,
    borderColor: applyOpacity(FIXED_COLORS.white, 0.3),
  },
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: '7%',
    backgroundColor: applyOpacity(FIXED_COLORS.black, 0.18),
  },
  // The margin centres it between the spine and the right edge.
  initial: { marginLeft: '6%', fontFamily: READING_FONT_FAMILIES.Merriweather.bold },
}));
