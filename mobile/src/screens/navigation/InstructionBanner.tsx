import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useEntrance } from '../../animations/useEntrance';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useSettings } from '../../context/AppDataContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatDistance, formatSpokenDistance } from '../../lib/format';
import type { Palette } from '../../theme/palettes';
import { PHASE_STYLES } from '../../theme/phases';
import { RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { TONE_COLORS } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { MANEUVER_ICON_SIZE, ManeuverIcon } from './ManeuverIcon';
import { useWalkView } from './useWalkView';

const DUE_DISTANCE_M = 8;

interface BannerLayoutProps {
  background: keyof Palette;
  icon: ReactNode;
  headline: string;
  text: string;
}

function BannerLayout({ background, icon, headline, text }: BannerLayoutProps): ReactElement {
  const { colors } = useTheme();
  const entranceStyle = useEntrance(-SPACING.xl);
  // Large text takes the banner's whole width, so that a long street name needs fewer lines.
  const isTextBelow = useIsLargeText();
  const textElement = (
    <Text variant="label" color="onRoute" style={!isTextBelow && styles.text}>
      {text}
    </Text>
  );
  return (
    <Animated.View
      testID="instruction-banner"
      accessible
      role="group"
      aria-label={`${headline}, ${text}`}
      style={[styles.banner, { backgroundColor: colors[background] }, entranceStyle]}>
      <View style={styles.row}>
        {icon}
        <View style={styles.column}>
          <Text variant="largeFigure" color="onRoute">
            {headline}
          </Text>
          {!isTextBelow && textElement}
        </View>
      </View>
      {isTextBelow && textElement}
    </Animated.View>
  );
}

export function InstructionBanner(): ReactElement {
  const { units } = useSettings().settings;
  const { instruction, phase, distanceText, spokenDistance, isDue } = useWalkView(view => ({
    instruction: view.instruction,
    phase: view.phase,
    isDue: view.instructionDistanceM < DUE_DISTANCE_M,
    distanceText: formatDistance(view.instructionDistanceM, units),
    spokenDistance: formatSpokenDistance(view.instructionDistanceM, units),
  }));

  const announceInstruction = useEffectEvent((text: string) =>
    AccessibilityInfo.announceForAccessibility(isDue ? text : `${text}, ${spokenDistance}`),
  );
  useEffect(() => {
    announceInstruction(instruction.text);
  }, [instruction]);

  return (
    <BannerLayout
      background={TONE_COLORS[PHASE_STYLES[phase].tone].background}
      icon={<ManeuverIcon maneuver={instruction.maneuver} />}
      headline={isDue ? 'Now' : distanceText}
      text={instruction.text}
    />
  );
}

export function PausedBanner(): ReactElement {
  return (
    <BannerLayout
      background="textPrimary"
      icon={<Icon name="pause" size={MANEUVER_ICON_SIZE} color="onRoute" />}
      headline="Paused"
      text="Time and distance are on hold"
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingVertical: 14,
    paddingHorizontal: SPACING.screen,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  column: { flex: 1 },
  text: { fontSize: 18, lineHeight: 23 },
});
