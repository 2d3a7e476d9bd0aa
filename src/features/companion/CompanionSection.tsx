import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { RowCard, Section } from '../../components/Card';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { ToggleRow } from '../../components/Toggle';
import { useConsentStatus, withdrawConsent } from '../../stores/companion';
import { reportError } from '../../stores/toasts';
import { DisclosurePoints, DisclosureSheet } from './DisclosureSheet';

const CONSENT_DETAILS = {
  notAsked: 'Nothing is sent until you accept',
  accepted: 'Text is sent only when you ask',
  withdrawn: 'Off, and Ask AI is hidden',
};

/** The Settings card that withdraws and restores consent. */
export function CompanionSection(): ReactElement {
  const status = useConsentStatus();
  const [openSheet, setOpenSheet] = useState<'consent' | 'details' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Section title="AI companion">
      <RowCard>
        <ToggleRow
          icon="sparkles-outline"
          title="Allow AI processing"
          detail={CONSENT_DETAILS[status]}
          isOn={status === 'accepted'}
          onChange={(isOn) => (isOn ? setOpenSheet('consent') : withdrawConsent().catch(reportError))}
        />
        <Row
          icon="information-circle-outline"
          title="What is sent, and where"
          onPress={() => setOpenSheet('details')}
        />
      </RowCard>
      <DisclosureSheet isOpen={openSheet === 'consent'} onCancel={closeSheet} onAccepted={closeSheet} />
      <Sheet isOpen={openSheet === 'details'} title="How AI uses your text" onClose={closeSheet}>
        <DisclosurePoints />
        <Button label="Done" variant="secondary" onPress={closeSheet} />
      </Sheet>
    </Section>
  );
}
