import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import type { AdCreative } from '../../services/ads';
import { getServices } from '../../services/Services';
import { navigation } from '../../stores/navigation';
import { reportError } from '../../stores/toasts';
import { FIXED_COLORS } from '../../theme/palettes';
import { RADII } from '../../theme/tokens';

export function openAdTarget({ url }: AdCreative): void {
  if (url) Linking.openURL(url).catch(reportError);
  else navigation.navigate('Premium');
}

/** The creative's square image, or an icon when it has none. */
export function AdArtwork({ creative, size }: { creative: AdCreative; size: number }): ReactElement {
  const shape = { width: size, height: size, borderRadius: Math.max(RADII.tile, size * 0.16) };
  return (
    <Gradient aria-hidden style={[styles.artwork, shape]}>
      {creative.imagePath ? (
        <Image source={getServices().apiUrl + creative.imagePath} alt="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={creative.url ? 'megaphone' : 'diamond'} size={size * 0.45} color={FIXED_COLORS.white} />
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({ artwork: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });
