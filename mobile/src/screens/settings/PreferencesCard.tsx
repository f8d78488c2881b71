import type { ReactElement } from 'react';
import { Card, Divider } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { usePreferences } from '../../context/AppDataContext';
import type { Preferences } from '../../lib/types';
import { SettingRow } from './SettingRow';
import { SwitchRow } from './SwitchRow';

const THEME_OPTIONS: { value: Preferences['theme']; label: string }[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function PreferencesCard(): ReactElement {
  const { preferences, updatePreferences } = usePreferences();
  return (
    <Card>
      <SwitchRow
        icon="volume-high"
        label="Spoken directions"
        isOn={preferences.isSpeechEnabled}
        onChange={isSpeechEnabled => updatePreferences({ isSpeechEnabled })}
      />
      <Divider />
      <SwitchRow
        icon="vibrate"
        label="Buzz at turns"
        isOn={preferences.isHapticsEnabled}
        onChange={isHapticsEnabled => updatePreferences({ isHapticsEnabled })}
      />
      <Divider />
      <SettingRow icon="theme-light-dark" label="Theme">
        <SegmentedControl
          accessibilityLabel="Theme"
          options={THEME_OPTIONS}
          value={preferences.theme}
          onChange={theme => updatePreferences({ theme })}
        />
      </SettingRow>
    </Card>
  );
}
