import { ACCENT_NAMES } from '../domain/settings';
import { COVER_COLORS } from './palettes';
import { createTheme } from './theme';

const parseChannels = (color) => color.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);

function computeLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG ratio of `text` on `fill`, which may be translucent over `base`. */
function computeContrast(text, fill, base = fill) {
  const [red, green, blue, opacity = 1] = parseChannels(fill);
  const blended = [red, green, blue].map(
    (value, index) => value * opacity + parseChannels(base)[index] * (1 - opacity),
  );
  const luminances = [computeLuminance(parseChannels(text)), computeLuminance(blended)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(['light', 'sepia', 'dark'].flatMap((name) => ACCENT_NAMES.map((accent) => [name, accent])))(
  'keeps every text pair at 4.5:1 in %s with %s',
  (name, accent) => {
    const { colors, gradient } = createTheme(name, accent);
    const pairs = [
      ...[colors.background, colors.card].flatMap((base) => [
        ...[colors.text, colors.textSecondary, colors.accent, colors.success, colors.error].map((text) => [text, base]),
        [colors.accent, colors.accentSoft, base],
      ]),
      [colors.textSecondary, colors.muted],
      [colors.textOnAccent, colors.accent],
      [colors.textOnAccent, colors.error],
      ...[colors.pdf, colors.article, colors.gold].map((tone) => [tone.foreground, tone.background]),
      ...[...gradient, ...COVER_COLORS].map((fill) => ['#FFFFFF', fill]),
    ];
    expect(pairs.filter((pair) => computeContrast(...pair) < 4.5)).toEqual([]);
  },
);
