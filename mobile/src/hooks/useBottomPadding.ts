import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/tokens';

/** Space below the last control: the home indicator's inset, or a margin on a phone without one. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.lg);
}
