import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { TIMING } from '../../animations/timing';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const COLORS = ['accent', 'returnRoute', 'outboundRoute'] as const;
/** Clockwise from twelve o'clock, on the sides only, where the card has room. */
const ANGLES_DEG = [42, 58, 74, 90, 106, 122, 138].flatMap(angleDeg => [angleDeg, -angleDeg]);

/** Bursts outwards from a ring of `radius` once the ring has filled. */
export function Confetti({ radius }: { radius: number }): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(TIMING.slow.duration, withTiming(1, TIMING.slow)));
  }, [progress]);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.7 + 0.3 * progress.get() }],
  }));

  return (
    <Animated.View style={[styles.burst, burstStyle]}>
      {ANGLES_DEG.map((angleDeg, index) => {
        const isDash = index % 4 < 2;
        const transform = [
          { rotate: `${angleDeg}deg` },
          { translateY: -(radius + (isDash ? 20 : 36)) },
        ];
        const backgroundColor = colors[COLORS[index % COLORS.length]];
        return (
          <View
            key={angleDeg}
            style={[styles.piece, isDash && styles.dash, { backgroundColor, transform }]}
          />
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  piece: { position: 'absolute', width: 6, height: 6, borderRadius: RADII.pill },
  dash: { height: 16 },
});
