import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Sheet, SheetActions } from '../../components/Sheet';
import { MAX_PASSAGE_WORDS } from '../../domain/companion/passage';
import { formatNumber } from '../../domain/formatting';
import { getServices } from '../../services/Services';
import { acceptDisclosure } from '../../stores/companion';
import { reportError } from '../../stores/toasts';

/** A change to what is sent, or where, needs a higher `DISCLOSURE_VERSION`. */
export function DisclosurePoints(): ReactElement {
  const { host } = new URL(getServices().apiUrl);
  return (
    <View>
      <Row
        hasTile
        icon="document-text-outline"
        title="What is sent"
        detail={`Your question and the text you select. With nothing selected, up to ${formatNumber(MAX_PASSAGE_WORDS)} words around your place. Never your notes or highlights.`}
      />
      <Row
        hasTile
        icon="server-outline"
        title="Where it goes"
        detail={`To Pagelark’s server (${host}), which may pass it to an AI model to write the answer.`}
      />
      <Row
        hasTile
        icon="lock-closed-outline"
        title="What is kept"
        detail="Chats stay on this phone. The server keeps none of the text, unless you report an answer. You can turn AI off in Settings."
      />
      <Row
        hasTile
        icon="alert-circle-outline"
        title="AI can be wrong"
        detail="Check anything that matters. Tap a quotation to see it in the text."
      />
    </View>
  );
}

interface DisclosureSheetProps {
  isOpen: boolean;
  onCancel: () => void;
  onAccepted?: () => void;
}

export function DisclosureSheet({ isOpen, onCancel, onAccepted }: DisclosureSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="Before you ask AI" onClose={onCancel}>
      <DisclosurePoints />
      <SheetActions onCancel={onCancel}>
        <Button label="Accept" onPress={() => acceptDisclosure().then(onAccepted, reportError)} />
      </SheetActions>
    </Sheet>
  );
}
