import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../components/Button';
import { ScrollScreen } from '../components/Screen';
import { StateView } from '../components/StateView';
import { describeError, isDiskFullError } from '../domain/errors';
import { NewerStorageError } from '../stores/storage/snapshot';

function describeFailure(error: unknown): string {
  if (error instanceof NewerStorageError)
    return 'Your library was saved by a newer Pagelark. Update the app to open it.';
  return isDiskFullError(error) ? describeError(error) : 'Your library, highlights and progress are safe.';
}

export function FailureScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScrollScreen header={null}>
      <StateView isError icon="warning-outline" title="Something went wrong" message={describeFailure(error)}>
        <Button label="Back to Library" onPress={resetErrorBoundary} />
      </StateView>
    </ScrollScreen>
  );
}
