import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { AdCreative } from '../../services/ads';
import { sendRequest } from '../../services/api/client';
import { openLimitSheet } from '../../stores/limitSheet';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AdArtwork, openAdTarget } from './AdArtwork';
import { dismissBanner, useIsBannerAllowed } from './adVisibility';
import { ReportAdSheet } from './ReportAdSheet';

const ROTATION_INTERVAL_MS = 5 * 60_000;

async function fetchBannerAd(): Promise<AdCreative> {
  return (await sendRequest((api) => api.GET('/ads/banner'), null)).data;
}

/** The banner card of Library and Stats. It draws nothing when no ad may be shown, or none has loaded. */
export function BannerAd({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { colors } = useTheme();
  const isAllowed = useIsBannerAllowed();
  const [reportedCreative, setReportedCreative] = useState<AdCreative | null>(null);
  const { data: creative } = useQuery({
    queryKey: ['bannerAd'],
    queryFn: fetchBannerAd,
    enabled: isAllowed,
    staleTime: ROTATION_INTERVAL_MS,
    refetchInterval: ROTATION_INTERVAL_MS,
  });
  if (!isAllowed || !creative) return null;

  return (
    <Card role="group" aria-label="Ad" style={[styles.card, style]}>
      <View style={styles.header}>
        <Badge label="Ad" tone={{ foreground: colors.textSecondary, background: colors.muted }} />
        <Text variant="caption" tone="textSecondary" numberOfLines={1} style={styles.advertiser}>
          {creative.advertiser}
        </Text>
        <Button label="Hide ads" variant="link" isCompact onPress={() => openLimitSheet('adFree')} />
        <IconButton
          icon="flag-outline"
          label="Report this ad"
          size={17}
          color={colors.textSecondary}
          onPress={() => setReportedCreative(creative)}
        />
        <IconButton icon="close" label="Close ad" size={20} color={colors.textSecondary} onPress={dismissBanner} />
      </View>
      <Touchable
        role="link"
        aria-label={`${creative.headline}. ${creative.body} ${creative.action}`}
        feedback="dim"
        onPress={() => openAdTarget(creative)}
        style={styles.content}
      >
        <AdArtwork creative={creative} size={56} />
        <View style={styles.texts}>
          <Text variant="row">{creative.headline}</Text>
          <Text variant="detail" tone="textSecondary">
            {creative.body}{' '}
            <Text variant="control" tone="accent">
              {creative.action}
            </Text>
          </Text>
        </View>
      </Touchable>
      <ReportAdSheet creative={reportedCreative} onClose={() => setReportedCreative(null)} onSent={dismissBanner} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingRight: 0 },
  header: { flexDirection: 'row', alignItems: 'center' },
  advertiser: { flex: 1, marginLeft: SPACING.sm },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingRight: SPACING.lg },
  texts: { flex: 1, gap: 2 },
});
