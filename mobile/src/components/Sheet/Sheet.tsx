import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useEntrance } from '../../animations/useEntrance';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { ScrollArea } from '../ScrollArea';

const ENTRANCE_OFFSET = 120;

interface SheetProps {
  children: ReactNode;
  /** Stays visible when the content has to scroll. */
  footer?: ReactNode;
  maxHeight?: `${number}%`;
  onHeightChange?: (height: number) => void;
}

/** A panel that slides up over the bottom of a map. */
export function Sheet({
  children,
  footer,
  maxHeight = '62%',
  onHeightChange,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const entranceStyle = useEntrance(ENTRANCE_OFFSET);
  return (
    <Animated.View
      onLayout={event => onHeightChange?.(event.nativeEvent.layout.height)}
      style={[styles.sheet, { maxHeight, paddingBottom }, entranceStyle]}>
      <ScrollArea
        style={styles.scrollArea}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollArea>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0px -1px 0px ${colors.overlayBorder}, ${SHADOWS.sheet}`,
  },
  // A scroll view grows by default, which on the phone stretches the sheet to its maximum height.
  scrollArea: { flexGrow: 0 },
  content: { gap: SPACING.lg, paddingVertical: SPACING.xs, paddingHorizontal: SPACING.screen },
  footer: { gap: 10, paddingTop: SPACING.md, paddingHorizontal: SPACING.screen },
}));
