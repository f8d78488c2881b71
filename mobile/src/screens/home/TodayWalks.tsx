import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card, Divider } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useToday';
import { formatQuantity } from '../../lib/format';
import { SPACING } from '../../theme/tokens';
import { useHistoryFigures, useTodayWalks } from '../history/historyQueries';
import { WalkRow } from '../history/WalkRow';
import { WeekStats } from '../history/WeekStats';

function NoWalkRow({ remainingSteps }: { remainingSteps: number }): ReactElement {
  const isGoalMet = remainingSteps === 0;
  return (
    <View style={styles.row}>
      <IconDisc icon={isGoalMet ? 'trophy-outline' : 'flag-checkered'} />
      <View style={styles.text}>
        <Text variant="heading">{isGoalMet ? 'All on your own' : 'Nearly there'}</Text>
        <Text variant="smallBody" color="textSecondary">
          {isGoalMet
            ? 'You got there today without a route.'
            : `A stroll round the block covers the last ${formatQuantity(remainingSteps, 'step')}.`}
        </Text>
      </View>
    </View>
  );
}

interface TodayWalksProps {
  remainingSteps: number;
  onOpenWalk: (walkId: string) => void;
}

export function TodayWalks({ remainingSteps, onOpenWalk }: TodayWalksProps): ReactElement | null {
  const today = useToday();
  const { data: entries, isError, refetch } = useTodayWalks();
  const { data: figures } = useHistoryFigures();

  if (isError) {
    return (
      <Banner
        icon="database-alert-outline"
        title="Today’s walks didn’t load."
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }
  if (!entries) {
    return null;
  }
  return (
    <Card>
      {entries.length === 0 && <NoWalkRow remainingSteps={remainingSteps} />}
      {entries.map((entry, index) => (
        <Fragment key={entry.id}>
          {index > 0 && <Divider />}
          <WalkRow entry={entry} today={today} onPress={() => onOpenWalk(entry.id)} />
        </Fragment>
      ))}
      {figures !== undefined && figures.walkCount > 0 && (
        <>
          <Divider />
          <WeekStats figures={figures} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1, gap: 2 },
});
