import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../components/bottomInset';
import { Button } from '../../components/Button';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { StateView } from '../../components/StateView';
import { navigation } from '../../stores/navigation';
import { reportError } from '../../stores/toasts';
import { ACCENTS, FIXED_COLORS } from '../../theme/palettes';
import { FLOATING_SHADOW, SPACING } from '../../theme/tokens';
import { pickAndAddPdfs } from './pdfBatch';

function FannedCovers(): ReactElement {
  return (
    <View aria-hidden style={styles.fan}>
      <View style={[styles.cover, styles.left]}>
        <Icon name="globe-outline" size={26} color={FIXED_COLORS.white} />
      </View>
      <View style={[styles.cover, styles.right]}>
        <Icon name="headset-outline" size={26} color={FIXED_COLORS.white} />
      </View>
      <Gradient style={[styles.cover, styles.front]}>
        <Icon name="document-text-outline" size={36} color={FIXED_COLORS.white} />
      </Gradient>
    </View>
  );
}

export function EmptyLibrary(): ReactElement {
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: useBottomInset() }]}>
      <StateView
        illustration={<FannedCovers />}
        title="No documents yet"
        message="Add a PDF or save an article. It stays on this phone unless you turn on sync."
      >
        <Button label="Add PDF" icon="document-outline" onPress={() => pickAndAddPdfs().catch(reportError)} />
        <Button
          label="Import article"
          icon="link-outline"
          variant="secondary"
          onPress={() => navigation.navigate('ArticleImport')}
        />
      </StateView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  fan: { width: 220, height: 140, marginBottom: SPACING.lg, alignItems: 'center', justifyContent: 'center' },
  cover: {
    position: 'absolute',
    width: 80,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  left: { left: 4, top: 22, backgroundColor: ACCENTS.teal.light, transform: [{ rotate: '-12deg' }] },
  right: { right: 4, top: 22, backgroundColor: ACCENTS.rose.light, transform: [{ rotate: '12deg' }] },
  front: { width: 92, height: 130, boxShadow: FLOATING_SHADOW },
});
