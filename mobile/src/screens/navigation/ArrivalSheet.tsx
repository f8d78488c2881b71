import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import { useSettings, useWalkSession } from '../../context/AppDataContext';
import { ARRIVAL_COUNTDOWN_S } from '../../guidance/thresholds';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatDistance, formatQuantity } from '../../lib/format';
import { SPACING } from '../../theme/tokens';
import { useWalkView } from './useWalkView';

interface ArrivalSheetProps {
  onHeightChange: (height: number) => void;
}

export function ArrivalSheet({ onHeightChange }: ArrivalSheetProps): ReactElement {
  const session = useWalkSession();
  const { units } = useSettings().settings;
  const { countdownS, walkSteps, returnDistanceM } = useWalkView(view => ({
    countdownS: view.countdownS ?? 0,
    walkSteps: view.walkSteps,
    returnDistanceM: view.legs[1].distanceM,
  }));
  useAnnouncement('You made it. The way home starts shortly.');

  return (
    <Sheet
      onHeightChange={onHeightChange}
      footer={
        <>
          <Button icon="home" label="Head home" onPress={session.headHome} />
          <Text variant="caption" isCentered>
            starting in {countdownS} s
          </Text>
        </>
      }>
      <View style={styles.content}>
        <ProgressRing
          progress={countdownS / ARRIVAL_COUNTDOWN_S}
          size={82}
          strokeWidth={7}
          color="returnRoute"
          trackColor="border"
          accessibilityLabel="Time until the way home starts"
          accessibilityValue={formatQuantity(countdownS, 'second')}>
          <Icon name="flag" size={32} />
        </ProgressRing>
        <Title isCentered>You made it</Title>
        <Text color="textSecondary" isCentered>
          {walkSteps > 0 && `${formatQuantity(walkSteps, 'step')} so far. `}The way home is{' '}
          {formatDistance(returnDistanceM, units)}, along different streets.
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
});
