import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button, type ButtonProps, ButtonRow } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import { useSettings } from '../../context/AppDataContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatCount, formatDistance } from '../../lib/format';
import { MAX_REGENERATIONS } from '../../planning/regenerateLimit';
import { estimateDistanceM } from '../../planning/target';
import { SPACING } from '../../theme/tokens';
import type { PlanProblem, StoredPlan } from './generatePlan';
import { PlanDetails } from './PlanDetails';
import { describeProblem } from './planMessages';
import type { RoutePlan } from './useRoutePlan';

interface SheetProps {
  onHeightChange: (height: number) => void;
}

export function GeneratingSheet({
  targetSteps,
  onHeightChange,
}: SheetProps & { targetSteps: number }): ReactElement {
  const { strideM, units } = useSettings().settings;
  const distanceText = formatDistance(estimateDistanceM(targetSteps, strideM), units);
  return (
    <Sheet onHeightChange={onHeightChange}>
      <View style={styles.generating}>
        <Spinner isLarge />
        <Title isCentered>Finding your walk</Title>
        <Text variant="caption" isCentered>
          {formatCount(targetSteps)} steps · about {distanceText}
        </Text>
      </View>
    </Sheet>
  );
}

interface ProblemSheetProps extends SheetProps {
  problem: PlanProblem;
  onGenerate: RoutePlan['generateRoute'];
  onChangeHome: () => void;
  onCancel: () => void;
}

export function ProblemSheet({
  problem,
  onGenerate,
  onChangeHome,
  onCancel,
  onHeightChange,
}: ProblemSheetProps): ReactElement {
  const { units } = useSettings().settings;
  const description = describeProblem(problem, units);
  useAnnouncement(`${description.title}. ${description.message}`);
  const secondaryAction: ButtonProps =
    problem.kind === 'home-not-covered'
      ? { label: 'Change home', onPress: onChangeHome }
      : { label: 'Not now', onPress: onCancel };
  const primaryAction: ButtonProps =
    problem.kind === 'far-from-home'
      ? { label: 'Loop from here', onPress: () => onGenerate({ isLoopToStart: true }) }
      : { label: 'Retry', icon: 'refresh', onPress: () => onGenerate() };

  return (
    <Sheet
      onHeightChange={onHeightChange}
      footer={
        <ButtonRow>
          <Button variant="tonal" {...secondaryAction} />
          <Button {...primaryAction} />
        </ButtonRow>
      }>
      <View style={styles.problem}>
        <StatusMessage tone="warning" {...description} />
      </View>
    </Sheet>
  );
}

interface PlanSheetProps extends SheetProps {
  storedPlan: StoredPlan;
  routePlan: RoutePlan;
  isStarting: boolean;
  onStart: () => void;
}

export function PlanSheet({
  storedPlan,
  routePlan: { problem, isGenerating, remainingRegenerations, generateRoute },
  isStarting,
  onStart,
  onHeightChange,
}: PlanSheetProps): ReactElement {
  const { units } = useSettings().settings;
  const isLargeText = useIsLargeText();
  const notice = problem && describeProblem(problem, units);
  return (
    <Sheet
      onHeightChange={onHeightChange}
      footer={
        <>
          {notice && (
            <Banner icon={notice.icon} title={`${notice.title}.`} detail={notice.message} />
          )}
          <ButtonRow>
            <Button
              variant="tonal"
              icon="refresh"
              label="Regenerate"
              isLoading={isGenerating}
              isDisabled={isStarting}
              onPress={() => generateRoute()}
            />
            <Button
              icon="walk"
              label="Start"
              isLoading={isStarting}
              isDisabled={isGenerating}
              onPress={onStart}
            />
          </ButtonRow>
          {remainingRegenerations !== undefined && (
            <Text variant="caption" isCentered>
              {remainingRegenerations} of {MAX_REGENERATIONS} new routes left
              {isLargeText ? '' : ' this hour'}
            </Text>
          )}
        </>
      }>
      <PlanDetails
        storedPlan={storedPlan}
        onLoopToStart={() => !isStarting && generateRoute({ isLoopToStart: true })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  generating: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xl },
  problem: { paddingVertical: SPACING.sm },
});
