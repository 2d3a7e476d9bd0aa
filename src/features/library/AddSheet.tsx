import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { formatCount } from '../../domain/formatting';
import { navigation } from '../../stores/navigation';
import { reportError } from '../../stores/toasts';
import { dismissPdfFailures, pickAndAddPdfs, usePdfBatch } from './pdfBatch';

const useIsAddSheetOpen = create<boolean>(() => false);

export function openAddSheet(): void {
  useIsAddSheetOpen.setState(true);
}

function closeAddSheet(): void {
  useIsAddSheetOpen.setState(false);
}

function choosePdf(): void {
  closeAddSheet();
  navigation.navigate('Tabs', { screen: 'Library' });
  pickAndAddPdfs().catch(reportError);
}

function chooseArticle(source?: 'clipboard'): void {
  closeAddSheet();
  navigation.navigate('ArticleImport', { source });
}

export function AddSheet(): ReactElement {
  const isOpen = useIsAddSheetOpen();
  const failures = usePdfBatch((batch) => batch.failures);
  return (
    <>
      <Sheet isOpen={isOpen} title="Add to your library" onClose={closeAddSheet}>
        <View>
          <Row
            hasTile
            icon="document-outline"
            title="Add PDF"
            detail="Choose a file on this phone"
            onPress={choosePdf}
          />
          <Row
            hasTile
            icon="globe-outline"
            title="Import article"
            detail="Type a web address"
            onPress={chooseArticle}
          />
          <Row
            hasTile
            icon="clipboard-outline"
            title="Paste link"
            detail="Use the link you copied"
            onPress={() => chooseArticle('clipboard')}
          />
        </View>
      </Sheet>
      <Sheet
        isOpen={failures.length > 0}
        title={`Couldn’t add ${formatCount(failures.length, 'file')}`}
        onClose={dismissPdfFailures}
      >
        <View>
          {failures.map(({ fileName, message }, index) => (
            <Row key={index} hasTile isDestructive icon="alert-circle-outline" title={fileName} detail={message} />
          ))}
        </View>
        <Button label="OK" onPress={dismissPdfFailures} />
      </Sheet>
    </>
  );
}
