export const STEP_ACCESS_MESSAGE = {
  title: 'No step data yet.',
  detail: 'In Health, tap your picture, then Apps, then Longway, and turn on Steps.',
};

export const LOCATION_MESSAGES = {
  denied: {
    title: 'Location is off.',
    detail: 'In Settings, set Location to While Using the App.',
  },
  approximate: {
    title: 'Precise Location is off.',
    detail: 'In Settings, tap Location and turn on Precise Location.',
  },
};
