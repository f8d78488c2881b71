import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { TIMING } from '../../animations/timing';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const DOT_SIZE = 8;
const CURRENT_DOT_WIDTH = 22;

function PageDot({ isCurrent }: { isCurrent: boolean }): ReactElement {
  const { colors } = useTheme();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isCurrent ? CURRENT_DOT_WIDTH : DOT_SIZE, TIMING.fast),
  }));
  const backgroundColor = isCurrent ? colors.accent : colors.inactive;
  return <Animated.View style={[styles.dot, { backgroundColor }, widthStyle]} />;
}

interface PageDotsProps {
  pageIndex: number;
  pageCount: number;
}

export function PageDots({ pageIndex, pageCount }: PageDotsProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.row}>
      {Array.from({ length: pageCount }, (_, index) => (
        <PageDot key={index} isCurrent={index === pageIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingBottom: SPACING.sm },
  dot: { height: DOT_SIZE, borderRadius: RADII.pill },
});
