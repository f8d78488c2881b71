import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StatRow } from '../../components/StatRow';
import { useSettings } from '../../context/AppDataContext';
import { formatCount, formatDistance, formatQuantity } from '../../lib/format';
import { SPACING } from '../../theme/tokens';
import type { HistoryFigures } from './historyQueries';

export function WeekStats({ figures }: { figures: HistoryFigures }): ReactElement {
  const { units } = useSettings().settings;
  return (
    <StatRow
      style={styles.row}
      stats={[
        { value: formatCount(figures.weekWalkCount), label: 'this week' },
        { value: formatDistance(figures.weekDistanceM, units), label: 'distance' },
        { value: formatQuantity(figures.streakDayCount, 'day'), label: 'walk streak' },
      ]}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
