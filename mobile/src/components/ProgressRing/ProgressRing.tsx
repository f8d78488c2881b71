import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { TIMING } from '../../animations/timing';
import type { Palette } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1; larger values draw a full ring. */
  progress: number;
  size: number;
  strokeWidth: number;
  color?: keyof Palette;
  trackColor?: keyof Palette;
  accessibilityLabel: string;
  accessibilityValue: string;
  children: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color = 'accent',
  trackColor = 'primaryContainer',
  accessibilityLabel,
  accessibilityValue,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    animatedProgress.set(withTiming(Math.min(progress, 1), TIMING.slow));
  }, [animatedProgress, progress]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuetext={accessibilityValue}
      style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          {progress > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
