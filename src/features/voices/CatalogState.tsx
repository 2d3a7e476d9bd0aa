import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StateView } from '../../components/StateView';
import { NetworkError } from '../../services/api/client';

interface CatalogStateProps {
  isLoading: boolean;
  error: Error | null;
  onRetry: () => void;
}

/** Fills the screen while there is no voice to list. */
export function CatalogState({ isLoading, error, onRetry }: CatalogStateProps): ReactElement {
  if (isLoading) return <StateView isLoading title="Looking for voices…" />;
  const retryButton = (
    <Button variant="secondary" icon="refresh" label={error ? 'Try again' : 'Check again'} onPress={onRetry} />
  );
  if (error instanceof NetworkError) {
    return (
      <StateView
        icon="cloud-offline-outline"
        title="No connection"
        message="Go online to see the voices you can download."
      >
        {retryButton}
      </StateView>
    );
  }
  if (error) {
    return (
      <StateView
        isError
        icon="alert-circle-outline"
        title="Couldn’t load the voices"
        message="Something went wrong on our side."
      >
        {retryButton}
      </StateView>
    );
  }
  return (
    <StateView
      icon="mic-outline"
      title="No voices yet"
      message="There’s nothing to download at the moment. Your phone’s own voices are in the listen bar."
    >
      {retryButton}
    </StateView>
  );
}
