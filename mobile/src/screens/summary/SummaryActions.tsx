import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Walk } from '../../lib/types';
import { useGpxExport } from './summaryQueries';

interface SummaryActionsProps {
  walk: Walk;
  onDone?: () => void;
}

/** One row at every text size, because stacked buttons leave no room for the note and keyboard. */
export function SummaryActions({ walk, onDone }: SummaryActionsProps): ReactElement {
  const { mutate: exportGpx, isPending } = useGpxExport();
  const isLargeText = useIsLargeText();
  const buttonStyle = isLargeText ? styles.labelWidth : styles.equalWidth;

  return (
    <View style={styles.row}>
      <Button
        label="Export GPX"
        icon={isLargeText ? undefined : 'export-variant'}
        variant="tonal"
        isLoading={isPending}
        onPress={() => exportGpx(walk)}
        style={buttonStyle}
      />
      {onDone && <Button label="Done" onPress={onDone} style={buttonStyle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, flexShrink: 1 },
});
