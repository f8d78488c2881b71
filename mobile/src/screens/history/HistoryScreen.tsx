import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { StatusMessage } from '../../components/StatusMessage';
import { useSettings } from '../../context/AppDataContext';
import { formatTotals } from '../../history/statistics';
import type { ScreenProps } from '../../navigation/types';
import type { HistoryEntry } from '../../storage/types';
import { SPACING } from '../../theme/tokens';
import { useHistoryEntries, useHistoryFigures } from './historyQueries';
import { LoadErrorState, LoadingState } from './LoadStates';
import { OverviewCard } from './OverviewCard';
import { WalkList } from './WalkList';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { units } = useSettings().settings;
  const entries = useHistoryEntries();
  const figures = useHistoryFigures();
  const openWalk = useCallback(
    (entry: HistoryEntry) => navigation.navigate('Summary', { walkId: entry.id, isReadOnly: true }),
    [navigation],
  );

  function loadNextPage(): void {
    if (entries.hasNextPage && !entries.isFetching) {
      entries.fetchNextPage();
    }
  }

  function renderFooter(): ReactElement | null {
    return entries.hasNextPage ? (
      <View style={styles.footer}>
        {entries.isFetchNextPageError ? (
          <Button label="Older walks did not load. Retry" variant="text" onPress={loadNextPage} />
        ) : (
          <Spinner />
        )}
      </View>
    ) : null;
  }

  function renderBody(): ReactElement {
    if (figures.isError || (entries.isError && !entries.isFetchNextPageError)) {
      const retry = () => Promise.all([entries.refetch(), figures.refetch()]);
      return <LoadErrorState title="Your walks did not load" onRetry={retry} />;
    }
    if (!entries.data || !figures.data) {
      return <LoadingState />;
    }
    if (entries.data.length === 0) {
      return (
        <ScreenScrollView>
          <StatusMessage
            icon="map-marker-path"
            title="No walks yet"
            message="Every walk you take is kept here, and its streets join a map that is yours alone.">
            <Button label="Back to today" variant="tonal" onPress={navigation.goBack} />
          </StatusMessage>
        </ScreenScrollView>
      );
    }
    return (
      <WalkList
        entries={entries.data}
        header={
          <OverviewCard
            figures={figures.data}
            onEnlarge={() => navigation.navigate('CoverageMap')}
          />
        }
        footer={renderFooter()}
        onEndReached={loadNextPage}
        onOpen={openWalk}
      />
    );
  }

  const caption = figures.data?.walkCount ? formatTotals(figures.data, units) : undefined;
  return (
    <Screen header={<Header title="History" caption={caption} onBack={navigation.goBack} />}>
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.lg } });
