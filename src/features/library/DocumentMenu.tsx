import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, type RowProps } from '../../components/Row';
import type { DocumentRecord } from '../../domain/records';
import { cancelExtraction, retryExtraction, useExtractionState } from '../../stores/extraction';
import { enableSpeedReading } from '../../stores/speedBooks';
import { reportError, showToast } from '../../stores/toasts';
import { speedReadDocument } from './openDocument';

interface DocumentMenuProps {
  document: DocumentRecord;
  onRename: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function DocumentMenu({ document, onRename, onDelete, onClose }: DocumentMenuProps): ReactElement {
  const documentId = document.id;
  const { status, progress } = useExtractionState(documentId);
  const openSpeedReader = (): void => speedReadDocument(documentId);
  const announceSpeedBook = (): void =>
    showToast({ message: 'Speed reading is on', action: { label: 'Start', onPress: openSpeedReader } });

  const items: (RowProps & { onPress: () => void })[] = [
    document.speedEnabled
      ? { icon: 'flash', title: 'Speed read', onPress: openSpeedReader }
      : {
          icon: 'flash-outline',
          title: 'Enable speed reading',
          onPress: () => enableSpeedReading(documentId, announceSpeedBook),
        },
  ];
  if (progress !== null) {
    items.push({
      icon: 'stop-circle-outline',
      title: 'Stop preparing text',
      onPress: () => cancelExtraction(documentId).catch(reportError),
    });
  } else if (status === 'cancelled' || status === 'failed') {
    items.push({
      icon: 'refresh-outline',
      title: 'Prepare text again',
      onPress: () => retryExtraction(documentId).catch(reportError),
    });
  }
  items.push(
    { icon: 'create-outline', title: 'Rename', onPress: onRename },
    { icon: 'trash-outline', title: 'Delete', isDestructive: true, onPress: onDelete },
  );

  return (
    <View>
      {items.map((item) => (
        <Row
          key={item.title}
          hasTile
          trailing={null}
          {...item}
          onPress={() => {
            onClose();
            item.onPress();
          }}
        />
      ))}
    </View>
  );
}
