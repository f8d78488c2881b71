import type { ReactElement } from 'react';
import { Card, Divider } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stepper } from '../../components/Stepper';
import { useSettings } from '../../context/AppDataContext';
import { formatCount, formatStride } from '../../lib/format';
import { DAILY_GOAL_RANGE, STRIDE_RANGE_M } from '../../lib/settingRanges';
import type { Units } from '../../lib/types';
import { SettingRow } from './SettingRow';

const UNIT_OPTIONS: { value: Units; label: string }[] = [
  { value: 'km', label: 'km' },
  { value: 'mi', label: 'mi' },
];

export function WalkingCard(): ReactElement {
  const { settings, updateSettings } = useSettings();
  return (
    <Card>
      <SettingRow icon="target" label="Daily goal">
        <Stepper
          label="Daily goal"
          value={settings.dailyGoal}
          valueText={formatCount(settings.dailyGoal)}
          range={DAILY_GOAL_RANGE}
          onChange={dailyGoal => updateSettings({ dailyGoal })}
        />
      </SettingRow>
      <Divider />
      <SettingRow icon="shoe-print" label="Stride">
        <Stepper
          label="Stride"
          value={settings.strideM}
          valueText={formatStride(settings.strideM, settings.units)}
          range={STRIDE_RANGE_M}
          onChange={strideM => updateSettings({ strideM })}
        />
      </SettingRow>
      <Divider />
      <SettingRow icon="ruler" label="Units">
        <SegmentedControl
          accessibilityLabel="Units"
          options={UNIT_OPTIONS}
          value={settings.units}
          onChange={units => updateSettings({ units })}
        />
      </SettingRow>
    </Card>
  );
}
