import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FontControls } from '../../../components/FontControls';
import { ThemePicker } from '../../../components/ThemePicker';
import { ToggleRow } from '../../../components/Toggle';
import { setSetting, useSetting } from '../../../stores/settings';
import { useReaderState } from '../readerContext';

function PageOptions(): ReactElement {
  return (
    <View>
      <ToggleRow
        icon="scan-outline"
        title="Fit to text"
        detail="Zoom past empty margins"
        isOn={useSetting('fitToText')}
        onChange={(isOn) => setSetting('fitToText', isOn)}
      />
      <ToggleRow
        icon="color-palette-outline"
        title="True page colours"
        detail="Don’t tint pages in Sepia and Dark"
        isOn={useSetting('truePageColors')}
        onChange={(isOn) => setSetting('truePageColors', isOn)}
      />
    </View>
  );
}

function TextOptions(): ReactElement {
  return (
    <FontControls
      fontFamily={useSetting('fontFamily')}
      fontSize={useSetting('fontSize')}
      onChangeFontFamily={(fontFamily) => setSetting('fontFamily', fontFamily)}
      onChangeFontSize={(fontSize) => setSetting('fontSize', fontSize)}
    />
  );
}

export function DisplayOptions(): ReactElement {
  const isPageView = useReaderState((state) => state.viewMode === 'page');
  return (
    <>
      <ThemePicker value={useSetting('theme')} onChange={(theme) => setSetting('theme', theme)} />
      {isPageView ? <PageOptions /> : <TextOptions />}
    </>
  );
}
