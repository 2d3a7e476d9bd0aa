import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text, type TextProps } from '../../components/Text';
import { ACCENTS, HIGHLIGHT_PALETTE, PALETTES, applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { FONTS, RADII, READING_FONT_FAMILIES, SPACING } from '../../theme/tokens';

const WAVEFORM_HEIGHTS = [8, 16, 26, 18, 32, 22, 12, 28, 34, 20, 14, 24, 30, 16, 10, 20, 28, 14, 22, 12, 8];
const PLAYED_BAR_COUNT = 13;
const PAPER = PALETTES.light;

/** The cards are white in every theme, so they use the light accent. */
function useCardAccent(): string {
  return ACCENTS[useTheme().accentName].light;
}

function CardText(props: TextProps): ReactElement {
  return <Text color={PAPER.text} allowFontScaling={false} {...props} />;
}

function TiltedCard({
  icon,
  degrees,
  children,
}: {
  icon: IconName;
  degrees: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={[styles.card, { transform: [{ rotate: `${degrees}deg` }, { translateX: degrees * 3 }] }]}>
      <Icon name={icon} size={24} color={useCardAccent()} />
      <View style={styles.cardContent}>{children}</View>
    </View>
  );
}

function FactCard({
  title,
  detail,
  ...card
}: {
  icon: IconName;
  degrees: number;
  title: string;
  detail: string;
}): ReactElement {
  return (
    <TiltedCard {...card}>
      <CardText variant="heading">{title}</CardText>
      <CardText variant="detail" color={PAPER.textSecondary}>
        {detail}
      </CardText>
    </TiltedCard>
  );
}

export function ModesIllustration(): ReactElement {
  const accent = useCardAccent();
  return (
    <>
      <TiltedCard icon="book-outline" degrees={-2}>
        <CardText style={styles.prose}>
          I wished to <CardText style={[styles.prose, styles.highlight]}>live deliberately,</CardText> to front only the
          essential facts
        </CardText>
      </TiltedCard>
      <TiltedCard icon="flash-outline" degrees={2}>
        <CardText align="center" style={styles.flash}>
          del
          <CardText color={accent} style={styles.flash}>
            i
          </CardText>
          berately
        </CardText>
      </TiltedCard>
      <TiltedCard icon="headset-outline" degrees={-1}>
        <View style={styles.waveform}>
          {WAVEFORM_HEIGHTS.map((height, index) => (
            <View
              key={index}
              style={[styles.bar, { height, backgroundColor: index < PLAYED_BAR_COUNT ? accent : PAPER.border }]}
            />
          ))}
        </View>
      </TiltedCard>
    </>
  );
}

export function StorageIllustration(): ReactElement {
  return (
    <>
      <FactCard
        icon="phone-portrait-outline"
        degrees={2}
        title="On this phone"
        detail="Files, highlights and progress"
      />
      <FactCard icon="airplane-outline" degrees={-2} title="Works offline" detail="No account needed" />
      <FactCard icon="cloud-outline" degrees={1} title="Cloud Sync" detail="Off until you turn it on" />
    </>
  );
}

export function RightsIllustration(): ReactElement {
  return (
    <>
      <FactCard icon="checkmark-circle" degrees={-2} title="Your own PDFs" detail="Books, papers and notes" />
      <FactCard icon="checkmark-circle" degrees={2} title="Open web articles" detail="Pages that anyone can read" />
      <FactCard
        icon="lock-closed-outline"
        degrees={-1}
        title="Locked stays locked"
        detail="Paywalls, DRM and sign-ins"
      />
    </>
  );
}

export function ThemeIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <CardText color={colors.text} style={styles.pageHeading}>
        Where I Lived
      </CardText>
      <CardText color={colors.text} style={styles.pageProse}>
        I went to the woods because I wished to live deliberately, to front only the essential facts of life.
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: PAPER.card,
  },
  cardContent: { flex: 1 },
  prose: { fontFamily: READING_FONT_FAMILIES.Merriweather.regular, fontSize: 13, lineHeight: 22 },
  highlight: { backgroundColor: applyOpacity(HIGHLIGHT_PALETTE.yellow, 0.45) },
  flash: { fontFamily: FONTS.semibold, fontSize: 28, lineHeight: 36 },
  waveform: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: 5, borderRadius: RADII.pill },
  page: { gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADII.card },
  pageHeading: { fontFamily: READING_FONT_FAMILIES.Merriweather.bold, fontSize: 20, lineHeight: 28 },
  pageProse: { fontFamily: READING_FONT_FAMILIES.Merriweather.regular, fontSize: 15, lineHeight: 26 },
});
