import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { Notice } from '../../components/StateView';
import { Text } from '../../components/Text';
import { formatFileSize } from '../../domain/formatting';
import { VOICE_ENGINES, mergeVoices, type Voice } from '../../domain/voices';
import { useIsPremium } from '../../stores/entitlement';
import { navigation } from '../../stores/navigation';
import { reportError } from '../../stores/toasts';
import { isVoiceReady, storedVoices } from '../../stores/voices/storedVoices';
import { deleteVoice, fetchVoiceCatalog } from '../../stores/voices/voiceDownloads';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { CatalogState } from './CatalogState';
import { usePreviewControls } from './usePreviewControls';
import { VoiceCard } from './VoiceCard';

function LockedCard({ hasDownloads }: { hasDownloads: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={{ gap: SPACING.sm, paddingTop: SPACING.sm }}>
      <Row
        leading={<IconTile name="diamond" tone={colors.gold} />}
        title="Offline voices come with Premium"
        detail={
          hasDownloads
            ? 'Your downloads are kept, and unlock when you subscribe again.'
            : 'Your phone’s own voices are always free.'
        }
      />
      <Button label="Upgrade" icon="diamond-outline" onPress={() => navigation.navigate('Premium')} />
    </Card>
  );
}

export function VoicesScreen(): ReactElement {
  const isPremium = useIsPremium();
  const stored = storedVoices.useAll();
  const catalog = useQuery({ queryKey: ['voiceCatalog'], queryFn: fetchVoiceCatalog });
  const preview = usePreviewControls();
  const [deletion, setDeletion] = useState<{ voice: Voice; isOpen: boolean }>();
  const header = <Header title="Voices" onBack={() => navigation.goBack()} />;

  const readyVoices = stored.filter(isVoiceReady);
  const voices = mergeVoices(stored, catalog.data ?? [], readyVoices);
  if (voices.length === 0) {
    return (
      <ScrollScreen header={header}>
        <CatalogState isLoading={catalog.isFetching} error={catalog.error} onRetry={catalog.refetch} />
      </ScrollScreen>
    );
  }

  const missingEngine = voices.find(({ engine }) => !readyVoices.some((ready) => ready.engine === engine))?.engine;
  return (
    <ScrollScreen header={header}>
      {isPremium ? (
        <Text tone="textSecondary">Download a voice and it reads to you anywhere, with no connection.</Text>
      ) : (
        <LockedCard hasDownloads={readyVoices.length > 0} />
      )}
      {voices.map((voice) => (
        <VoiceCard
          key={voice.id}
          voice={voice}
          isLocked={!isPremium}
          preview={preview}
          onDelete={() => setDeletion({ voice, isOpen: true })}
        />
      ))}
      {catalog.isError && <Notice icon="cloud-offline-outline" message="Go online to see more voices." />}
      {isPremium && missingEngine && (
        <Notice
          message={`Your first voice also downloads the speech engine, which is ${formatFileSize(VOICE_ENGINES[missingEngine].sizeBytes)}.`}
        />
      )}
      <Text variant="caption" tone="textSecondary" align="center">
        {[...new Set(voices.map(({ licence }) => licence))].join('\n')}
      </Text>
      {deletion && (
        <ConfirmSheet
          isDestructive
          isOpen={deletion.isOpen}
          title={`Delete ${deletion.voice.name}?`}
          message="This removes the voice from your phone. With Premium, you can download it again."
          confirmLabel="Delete"
          onConfirm={() => deleteVoice(deletion.voice.id).catch(reportError)}
          onClose={() => setDeletion({ ...deletion, isOpen: false })}
        />
      )}
    </ScrollScreen>
  );
}
