import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { PinSymbol } from '../../components/MapPin';
import { PhaseBadge } from '../../components/PhaseBadge';
import { ProgressRing } from '../../components/ProgressRing';
import { formatCount, formatDuration } from '../../lib/format';
import { DAILY_GOAL_RANGE, STRIDE_RANGE_M } from '../../lib/settingRanges';
import { estimateDistanceM, estimateDurationS } from '../../planning/target';
import { useTheme } from '../../theme/useTheme';
import { Illustration, LabelOverlay, Overlay, StreetGrid } from './Illustration';

const OUTBOUND_PATH =
  'M65 270V190a20 20 0 0 1 20-20H150a20 20 0 0 0 20-20V90a20 20 0 0 1 20-20H275';
const RETURN_PATH = 'M275 70V250a20 20 0 0 1-20 20H65';
const BAR_HEIGHTS = [34, 62, 46, 88, 70, 104];

export function IdeaIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Illustration
      drawing={
        <G fill="none" strokeWidth={7}>
          <StreetGrid />
          <Path d={OUTBOUND_PATH} stroke={colors.outboundRoute} />
          <Path d={RETURN_PATH} stroke={colors.returnRoute} />
        </G>
      }>
      <LabelOverlay x={88} y={120}>
        <PhaseBadge phase={1} />
      </LabelOverlay>
      <LabelOverlay x={204} y={220}>
        <PhaseBadge phase={2} />
      </LabelOverlay>
      <Overlay x={65} y={270}>
        <PinSymbol kind="home" size={44} />
      </Overlay>
      <Overlay x={275} y={70}>
        <PinSymbol kind="destination" size={44} />
      </Overlay>
    </Illustration>
  );
}

export function StepsIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Illustration
      drawing={
        <>
          <Rect x={40} y={64} width={260} height={212} rx={26} fill={colors.surface} />
          <Rect x={250} y={112} width={24} height={140} rx={12} fill={colors.primaryContainer} />
          <Rect x={250} y={168} width={24} height={84} rx={12} fill={colors.accent} />
          {BAR_HEIGHTS.map((height, index) => (
            <Rect
              key={index}
              x={64 + index * 31}
              y={252 - height}
              width={24}
              height={height}
              rx={12}
              fill={colors.accent}
              opacity={0.35}
            />
          ))}
        </>
      }>
      <Overlay x={84} y={108}>
        <Icon name="heart" size={36} color="error" />
      </Overlay>
      <LabelOverlay x={226} y={64}>
        <Badge label="Steps to go" tone="outbound" />
      </LabelOverlay>
    </Illustration>
  );
}

export function LocationIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Illustration
      drawing={
        <G fill="none" strokeWidth={7}>
          <StreetGrid />
          <Path
            d="M65 340V290a20 20 0 0 1 20-20H150a20 20 0 0 0 20-20V190"
            stroke={colors.walkedRoute}
          />
          <Path d="M170 190V90a20 20 0 0 1 20-20H275" stroke={colors.outboundRoute} />
          <Circle cx={170} cy={190} r={62} fill={colors.outboundRoute} opacity={0.1} />
          <Circle cx={170} cy={190} r={38} fill={colors.outboundRoute} opacity={0.18} />
          <Circle
            cx={170}
            cy={190}
            r={14}
            fill={colors.outboundRoute}
            stroke={colors.routeCasing}
            strokeWidth={5}
          />
        </G>
      }>
      <Overlay x={275} y={70}>
        <PinSymbol kind="destination" size={44} />
      </Overlay>
      <LabelOverlay x={250} y={120}>
        <Badge label="Turn right" tone="outbound" />
      </LabelOverlay>
    </Illustration>
  );
}

export function GoalIllustration({ dailyGoal }: { dailyGoal: number }): ReactElement {
  const distanceM = estimateDistanceM(dailyGoal, STRIDE_RANGE_M.defaultValue);
  const { colors } = useTheme();
  return (
    <Illustration
      drawing={
        <>
          <StreetGrid />
          <Circle cx={170} cy={170} r={132} fill={colors.surface} />
        </>
      }>
      <Overlay x={170} y={170}>
        <ProgressRing
          progress={dailyGoal / DAILY_GOAL_RANGE.max}
          size={160}
          strokeWidth={16}
          accessibilityLabel="Daily goal"
          accessibilityValue={`${formatCount(dailyGoal)} steps`}>
          <Icon name="shoe-print" size={64} color="accent" />
        </ProgressRing>
      </Overlay>
      <LabelOverlay x={170} y={298}>
        <Badge
          label={`About ${formatDuration(estimateDurationS(distanceM))} on foot`}
          tone="outbound"
        />
      </LabelOverlay>
    </Illustration>
  );
}
