import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { LoadErrorState, LoadingState } from '../history/LoadStates';
import { EditableSummary, ReadOnlySummary } from './SummaryContent';
import { useWalkSummary } from './summaryQueries';

export function SummaryScreen({ navigation, route }: ScreenProps<'Summary'>): ReactElement {
  const { walkId, isReadOnly } = route.params;
  const { data: summary, isError, refetch } = useWalkSummary(walkId);

  if (summary) {
    return isReadOnly ? (
      <ReadOnlySummary summary={summary} onClose={navigation.goBack} />
    ) : (
      <EditableSummary summary={summary} onClose={navigation.popToTop} />
    );
  }
  return isError ? (
    <Screen header={<Header title="Your walk" onBack={navigation.goBack} />}>
      <LoadErrorState title="This walk did not load" onRetry={refetch} />
    </Screen>
  ) : (
    <Screen>
      <LoadingState />
    </Screen>
  );
}
