import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { CurrentLocationButton, HomePointMap } from '../../components/HomePointPicker';
import { Stepper } from '../../components/Stepper';
import type { HomePointSelection } from '../../hooks/useHomePoint';
import { formatCount } from '../../lib/format';
import { DAILY_GOAL_RANGE } from '../../lib/settingRanges';
import type { LonLat } from '../../lib/types';
import { RADII, SPACING } from '../../theme/tokens';
import { useFrameStyle } from './Illustration';
import { GoalIllustration, IdeaIllustration } from './illustrations';
import { OnboardingPage, type Pager } from './OnboardingPage';

export function IdeaPage({ pager }: { pager: Pager }): ReactElement {
  return (
    <OnboardingPage
      pager={pager}
      illustration={<IdeaIllustration />}
      title="Take the long way home"
      body="Longway turns the steps you still need today into a walk: out to somewhere new, then home by different streets."
    />
  );
}

interface GoalPageProps {
  pager: Pager;
  dailyGoal: number;
  onChange: (dailyGoal: number) => void;
}

export function GoalPage({ pager, dailyGoal, onChange }: GoalPageProps): ReactElement {
  return (
    <OnboardingPage
      pager={pager}
      illustration={<GoalIllustration dailyGoal={dailyGoal} />}
      title="Set your daily goal"
      body="Each walk covers the steps you have left. You can change this any time.">
      <Card style={styles.goalCard}>
        <Stepper
          isLarge
          label="Daily goal"
          value={dailyGoal}
          valueText={formatCount(dailyGoal)}
          range={DAILY_GOAL_RANGE}
          onChange={onChange}
        />
      </Card>
    </OnboardingPage>
  );
}

interface HomePointPageProps {
  pager: Pager;
  selection: HomePointSelection;
  onFinish: (home: LonLat) => void;
}

export function HomePointPage({ pager, selection, onFinish }: HomePointPageProps): ReactElement {
  const { point } = selection;
  const frameStyle = useFrameStyle();
  const prepareMap = useEffectEvent(selection.prepareMap);
  useEffect(() => {
    prepareMap();
  }, []);

  return (
    <OnboardingPage
      pager={pager}
      illustration={<HomePointMap selection={selection} style={frameStyle} />}
      title="Where is home"
      punctuation="?"
      body={`Every walk ends here. Press and hold the map to ${point ? 'move' : 'drop'} the pin.`}
      action={{ label: 'Finish', isDisabled: !point, onPress: () => point && onFinish(point) }}>
      <CurrentLocationButton selection={selection} />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  goalCard: { padding: SPACING.md, borderRadius: RADII.pill },
});
