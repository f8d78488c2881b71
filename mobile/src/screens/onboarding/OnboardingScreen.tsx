import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSettings } from '../../context/AppDataContext';
import { useHomePoint } from '../../hooks/useHomePoint';
import type { LonLat } from '../../lib/types';
import type { Pager } from './OnboardingPage';
import { LocationAccessPage, StepAccessPage } from './permissionPages';
import { GoalPage, HomePointPage, IdeaPage } from './setupPages';

const PAGES = ['idea', 'steps', 'location', 'goal', 'home'] as const;
const SWIPE_DISTANCE = 20;

export function OnboardingScreen(): ReactElement {
  const { settings, updateSettings } = useSettings();
  const [pageIndex, setPageIndex] = useState(0);
  const [dailyGoal, setDailyGoal] = useState(settings.dailyGoal);
  const homeSelection = useHomePoint(null);
  const page = PAGES[pageIndex];

  const pager: Pager = {
    pageIndex,
    pageCount: PAGES.length,
    showNextPage: () => setPageIndex(Math.min(pageIndex + 1, PAGES.length - 1)),
    showPreviousPage: () => setPageIndex(Math.max(pageIndex - 1, 0)),
  };
  const swipe = usePanGesture({
    // The last page's map needs horizontal drags for itself.
    enabled: page !== 'home',
    runOnJS: true,
    activeOffsetX: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onDeactivate: ({ translationX }) => {
      // Only its button leads on from a permission page, so that the system prompt is not skipped.
      const isPermissionPage = page === 'steps' || page === 'location';
      if (translationX < -SWIPE_DISTANCE && !isPermissionPage) {
        pager.showNextPage();
      } else if (translationX > SWIPE_DISTANCE) {
        pager.showPreviousPage();
      }
    },
  });

  async function finishOnboarding([homeLon, homeLat]: LonLat): Promise<void> {
    // Setting `onboarded` leaves this screen at once, so it waits until the choices are saved.
    if (await updateSettings({ dailyGoal, homeLon, homeLat })) {
      await updateSettings({ onboarded: true });
    }
  }

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.pager}>
        {page === 'idea' && <IdeaPage pager={pager} />}
        {page === 'steps' && <StepAccessPage pager={pager} />}
        {page === 'location' && <LocationAccessPage pager={pager} />}
        {page === 'goal' && (
          <GoalPage pager={pager} dailyGoal={dailyGoal} onChange={setDailyGoal} />
        )}
        {page === 'home' && (
          <HomePointPage pager={pager} selection={homeSelection} onFinish={finishOnboarding} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
