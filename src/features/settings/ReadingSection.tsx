import { useState, type ReactElement } from 'react';
import { RowCard, Section } from '../../components/Card';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/Toggle';
import { WPM_RANGE } from '../../domain/settings';
import { navigation } from '../../stores/navigation';
import { getSetting, setSetting, useSetting } from '../../stores/settings';

function DefaultSpeedControl(): ReactElement {
  const [wpm, setWpm] = useState(() => getSetting('defaultWpm'));
  return (
    <>
      <Text variant="display" align="center">
        {wpm} <Text tone="textSecondary">words a minute</Text>
      </Text>
      <Slider
        label="Default speed"
        value={wpm}
        range={WPM_RANGE}
        onChange={setWpm}
        onCommit={(value) => setSetting('defaultWpm', value)}
      />
      <Text variant="detail" tone="textSecondary" align="center">
        Most people read about 240 words a minute.
      </Text>
    </>
  );
}

export function ReadingSection(): ReactElement {
  const [isSpeedOpen, setIsSpeedOpen] = useState(false);
  return (
    <Section title="Reading">
      <RowCard>
        <Row
          icon="flash-outline"
          title="Default speed"
          value={`${useSetting('defaultWpm')} wpm`}
          onPress={() => setIsSpeedOpen(true)}
        />
        <ToggleRow
          icon="eye-outline"
          title="Fixation"
          detail="Colours the letter to focus on"
          isOn={useSetting('fixation')}
          onChange={(isOn) => setSetting('fixation', isOn)}
        />
        <ToggleRow
          icon="cut-outline"
          title="Skip citations and links"
          detail="In speed reading and listening"
          isOn={useSetting('skipCitations')}
          onChange={(isOn) => setSetting('skipCitations', isOn)}
        />
        <Row icon="mic-outline" title="Offline voices" onPress={() => navigation.navigate('Voices')} />
      </RowCard>
      <Sheet isOpen={isSpeedOpen} title="Default speed" onClose={() => setIsSpeedOpen(false)}>
        <DefaultSpeedControl />
      </Sheet>
    </Section>
  );
}
