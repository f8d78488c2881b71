import { type ReactElement, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StrategyPicker } from '../../components/StrategyPicker';
import { Text } from '../../components/Text';
import { usePreferences, useSettings } from '../../context/AppDataContext';
import { useToday } from '../../hooks/useToday';
import { formatDay } from '../../lib/format';
import type { ScreenProps } from '../../navigation/types';
import { canStartWalk, getRemainingSteps } from '../../planning/target';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ProgressCard } from './ProgressCard';
import { StartFooter } from './StartFooter';
import { StepsBanner } from './StepsBanner';
import { TodayWalks } from './TodayWalks';
import { useTodaySteps } from './useTodaySteps';

/** The height that the full-size ring and the route styles need. */
const REGULAR_LAYOUT_HEIGHT = 510;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { colors } = useTheme();
  const { settings } = useSettings();
  const { preferences, updatePreferences } = usePreferences();
  const todayStartMs = useToday();
  const todaySteps = useTodaySteps();
  const [isPulled, setIsPulled] = useState(false);
  const [isShortViewport, setIsShortViewport] = useState(false);

  const stepCount = todaySteps.reading?.stepCount ?? null;
  const isLoading = !todaySteps.reading && !todaySteps.isError;
  const remainingSteps =
    stepCount === null ? null : getRemainingSteps(settings.dailyGoal, stepCount);
  const isDayComplete = remainingSteps !== null && !canStartWalk(remainingSteps);

  async function refreshOnPull(): Promise<void> {
    setIsPulled(true);
    await todaySteps.refresh();
    setIsPulled(false);
  }

  return (
    <Screen
      header={
        <Header title="Today" caption={formatDay(todayStartMs)}>
          <IconButton
            icon="history"
            accessibilityLabel="History"
            onPress={() => navigation.navigate('History')}
          />
          <IconButton
            icon="cog-outline"
            accessibilityLabel="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </Header>
      }
      footer={
        <StartFooter
          remainingSteps={remainingSteps}
          isLoading={isLoading}
          onStart={targetSteps => navigation.navigate('RoutePreview', { targetSteps })}
        />
      }>
      <ScreenScrollView
        testID="home-scroll-view"
        onLayout={event =>
          setIsShortViewport(event.nativeEvent.layout.height < REGULAR_LAYOUT_HEIGHT)
        }
        refreshControl={
          <RefreshControl
            refreshing={isPulled}
            tintColor={colors.accent}
            onRefresh={refreshOnPull}
          />
        }>
        <StepsBanner todaySteps={todaySteps} />
        <ProgressCard
          stepCount={stepCount}
          isLoading={isLoading}
          isCompact={isShortViewport || (stepCount === null && !isLoading)}
        />
        <Text role="heading" variant="heading" style={styles.sectionTitle}>
          {isDayComplete ? 'Your day' : 'Route style'}
        </Text>
        {isDayComplete ? (
          <TodayWalks
            remainingSteps={remainingSteps}
            onOpenWalk={walkId => navigation.navigate('Summary', { walkId, isReadOnly: true })}
          />
        ) : (
          <StrategyPicker
            value={preferences.strategy}
            onChange={strategy => updatePreferences({ strategy })}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: 6, marginBottom: -SPACING.xs, marginLeft: 2 },
});
