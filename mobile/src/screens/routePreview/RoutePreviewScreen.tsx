import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { useWalkSession } from '../../context/AppDataContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { ScreenProps } from '../../navigation/types';
import { SPACING } from '../../theme/tokens';
import type { StoredPlan } from './generatePlan';
import { PlanMap } from './PlanMap';
import { GeneratingSheet, PlanSheet, ProblemSheet } from './sheets';
import { StrategyButton } from './StrategyButton';
import { useRoutePlan } from './useRoutePlan';

export function RoutePreviewScreen({
  navigation,
  route,
}: ScreenProps<'RoutePreview'>): ReactElement {
  const { targetSteps } = route.params;
  const session = useWalkSession();
  const showMessage = useSnackbar();
  const insets = useSafeAreaInsets();
  const routePlan = useRoutePlan(targetSteps);
  const { storedPlan, problem, isGenerating, generateRoute } = routePlan;
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isStarting, setIsStarting] = useState(false);

  // Leaving the screen deletes the planned walk, so it must not overlap a start.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isStarting }), [navigation, isStarting]);

  async function startWalk({ walk, legs }: StoredPlan): Promise<void> {
    setIsStarting(true);
    try {
      await session.start({ walk, legs });
      navigation.replace('Navigation');
    } catch {
      setIsStarting(false);
      showMessage('The walk could not be started. Try again.');
    }
  }

  return (
    <View style={styles.screen}>
      <PlanMap
        storedPlan={storedPlan}
        problem={problem}
        isDimmed={isGenerating}
        sheetHeight={sheetHeight}
      />
      {!isStarting && (
        <View style={[styles.toolbar, { top: insets.top + SPACING.sm }]}>
          <IconButton
            icon="close"
            accessibilityLabel="Cancel"
            isFloating
            onPress={navigation.goBack}
          />
          {storedPlan && (
            <StrategyButton
              strategy={routePlan.strategy}
              onRegenerate={strategy => generateRoute({ strategy })}
            />
          )}
        </View>
      )}
      {storedPlan && (
        <PlanSheet
          storedPlan={storedPlan}
          routePlan={routePlan}
          isStarting={isStarting}
          onStart={() => startWalk(storedPlan)}
          onHeightChange={setSheetHeight}
        />
      )}
      {!storedPlan && problem && (
        <ProblemSheet
          problem={problem}
          onGenerate={generateRoute}
          onChangeHome={() => navigation.replace('HomePicker')}
          onCancel={navigation.goBack}
          onHeightChange={setSheetHeight}
        />
      )}
      {!storedPlan && !problem && (
        <GeneratingSheet targetSteps={targetSteps} onHeightChange={setSheetHeight} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  toolbar: {
    position: 'absolute',
    right: SPACING.screen,
    left: SPACING.screen,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
