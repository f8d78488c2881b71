export interface SettingRange {
  min: number;
  max: number;
  step: number;
  defaultValue: number;
}

export const DAILY_GOAL_RANGE: SettingRange = {
  min: 5000,
  max: 20000,
  step: 500,
  defaultValue: 10000,
};

export const STRIDE_RANGE_M: SettingRange = { min: 0.4, max: 1.2, step: 0.01, defaultValue: 0.75 };

/** The multiple of `range.step` within the range that is nearest to `value`. */
export function snapToRange(value: number, { min, max, step }: SettingRange): number {
  const snapped = Number((Math.round(value / step) * step).toFixed(2));
  return Math.min(max, Math.max(min, snapped));
}
