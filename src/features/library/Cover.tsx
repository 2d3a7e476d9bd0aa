import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { Text } from '../../components/Text';
import type { DocumentRecord } from '../../domain/records';
import { useCoverUri } from '../../stores/documentFiles';
import { COVER_COLORS, FIXED_COLORS, applyOpacity } from '../../theme/palettes';
import { createThemedStyles } from '../../theme/theme';
import { READING_FONT_FAMILIES } from '../../theme/tokens';

const COVER_ASPECT_RATIO = 0.72;

function chooseCoverColor(title: string): string {
  const sum = Array.from(title).reduce((total, character) => total + character.codePointAt(0)!, 0);
  return COVER_COLORS[sum % COVER_COLORS.length]!;
}

function getInitial(title: string): string {
  const [initial = ''] = splitGraphemes(title.slice(Math.max(0, title.search(/[\p{L}\p{N}]/u))));
  return initial.toUpperCase();
}

/** A PDF's first page, or else the title's initial on a colour chosen by the title. */
export function Cover({ document, width }: { document: DocumentRecord; width: number }): ReactElement {
  const styles = useStyles();
  const uri = useCoverUri(document.id);
  const fontSize = width * 0.42;
  const backgroundColor = uri ? FIXED_COLORS.white : chooseCoverColor(document.title);
  return (
    <View aria-hidden style={[styles.cover, { width, borderRadius: 5 + width / 20, backgroundColor }]}>
      {uri ? (
        <Image
          source={uri}
          recyclingKey={document.id}
          contentPosition="top"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <View style={styles.spine} />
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
    borderWidth: 1,
    borderColor: colors.border,
  },
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: '7%',
    backgroundColor: applyOpacity(FIXED_COLORS.black, 0.18),
  },
  initial: { fontFamily: READING_FONT_FAMILIES.Merriweather.bold },
}));
