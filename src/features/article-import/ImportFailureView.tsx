import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { StateView } from '../../components/StateView';
import { openLimitSheet } from '../../stores/limitSheet';
import { reportError } from '../../stores/toasts';
import type { ImportFailure } from './importFailures';

interface ImportFailureViewProps {
  link: string;
  failure: ImportFailure;
  onRetry: () => void;
  onEditLink: () => void;
  onAddPdf: () => void;
}

export function ImportFailureView({
  link,
  failure,
  onRetry,
  onEditLink,
  onAddPdf,
}: ImportFailureViewProps): ReactElement {
  const { icon, title, message, remedy } = failure;
  const openBrowser = (): void => void Linking.openURL(link).catch(reportError);
  return (
    <StateView icon={icon} title={title} message={message} isError={remedy !== 'getMore'}>
      {remedy === 'retry' && <Button label="Try again" icon="refresh" onPress={onRetry} />}
      {remedy === 'getMore' && (
        <Button label="See your options" onPress={() => openLimitSheet('articleImports', onRetry)} />
      )}
      {(remedy === 'openBrowser' || remedy === 'addPdf') && (
        <Button label="Open in browser" icon="open-outline" onPress={openBrowser} />
      )}
      {remedy === 'addPdf' && <Button label="Add PDF" icon="document-outline" variant="secondary" onPress={onAddPdf} />}
      <Button label="Change link" variant={remedy === 'editLink' ? 'primary' : 'plain'} onPress={onEditLink} />
    </StateView>
  );
}
