import { Easing, type WithTimingConfig } from 'react-native-reanimated';

const easing = Easing.out(Easing.cubic);

/** Reanimated skips these animations while Reduce Motion is on. */
export const TIMING = {
  fast: { duration: 160, easing },
  slow: { duration: 350, easing },
} satisfies Record<string, WithTimingConfig>;
