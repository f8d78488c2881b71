import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { ScrollArea, type ScrollAreaProps } from '../ScrollArea';

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The safe-area frame of a screen. The header and the footer do not scroll. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.screen, { paddingTop }]}>
      {header && <View style={styles.header}>{header}</View>}
      {children}
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </View>
  );
}

/** The scrolling body of a `Screen`. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ScrollAreaProps): ReactElement {
  const styles = useStyles();
  return <ScrollArea contentContainerStyle={[styles.content, contentContainerStyle]} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SPACING.screen,
  },
  footer: { gap: 10, paddingTop: 10, paddingHorizontal: SPACING.screen },
}));
