import { useNetworkState } from 'expo-network';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/StateView';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';
import { ExchangeView } from './ExchangeView';
import { OFFLINE_MESSAGE } from './failures';
import { useRequests } from './requests';
import type { Chat } from './useChat';

/** Opening a long chat renders only this many exchanges. */
const EXCHANGES_PER_PAGE = 10;

function EmptyChat({ hasSelection }: { hasSelection: boolean }): ReactElement {
  return (
    <View style={styles.empty}>
      <Text variant="heading" align="center">
        {hasSelection ? 'Ask about your selection' : 'What would you like to know?'}
      </Text>
      <Text tone="textSecondary" align="center">
        Answers come with quotations. Tap one to check it in the text.
      </Text>
    </View>
  );
}

export function ExchangeList({ chat, hasSelection }: { chat: Chat; hasSelection: boolean }): ReactElement {
  const { exchanges } = chat;
  const [visibleCount, setVisibleCount] = useState(EXCHANGES_PER_PAGE);
  const scrollRef = useRef<ScrollView>(null);
  const revealedLayout = useRef('');
  const latest = exchanges.at(-1);
  const hasOfflineFailure = useRequests(({ failures }) => !!latest && failures[latest.request.id] === OFFLINE_MESSAGE);
  const isOffline = useNetworkState().isConnected === false;

  /** Shows the start of the latest exchange when it appears or grows, so that a long answer is read from its top. */
  function revealLatest({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const layoutKey = `${latest?.request.id}:${Math.round(layout.height)}`;
    if (layoutKey === revealedLayout.current) return;
    revealedLayout.current = layoutKey;
    scrollRef.current?.scrollTo({ y: layout.y - SPACING.md, animated: false });
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      >
        {!latest && <EmptyChat hasSelection={hasSelection} />}
        {exchanges.length > visibleCount && (
          <Button
            isCompact
            variant="link"
            label="Show earlier messages"
            onPress={() => setVisibleCount(visibleCount + EXCHANGES_PER_PAGE)}
          />
        )}
        {exchanges.slice(-visibleCount).map((exchange) => (
          <View key={exchange.request.id} onLayout={exchange === latest ? revealLatest : undefined}>
            <ExchangeView exchange={exchange} chat={chat} isLatest={exchange === latest} />
          </View>
        ))}
      </ScrollView>
      {isOffline && !hasOfflineFailure && <Notice icon="cloud-offline-outline" message={OFFLINE_MESSAGE} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingVertical: SPACING.md },
  empty: { flexGrow: 1, maxWidth: 300, alignSelf: 'center', justifyContent: 'center', gap: SPACING.xs },
});
