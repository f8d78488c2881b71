import { type ReactElement, useRef, useState } from 'react';
import { KeyboardAvoidingView, type ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Header } from '../../components/Header';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { formatShortDay } from '../../history/dateLabels';
import { countMissingSteps } from '../../history/statistics';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLateSteps } from '../../hooks/useLateSteps';
import { useToday } from '../../hooks/useToday';
import { formatTime } from '../../lib/format';
import type { Walk } from '../../lib/types';
import { SPACING } from '../../theme/tokens';
import { WalkStatusBadge } from '../history/WalkStatusBadge';
import { GoalCard } from './GoalCard';
import { NoteEditor, NoteText } from './NoteCard';
import { RouteCard } from './RouteCard';
import { StrideOfferCard } from './StrideOfferCard';
import { SummaryActions } from './SummaryActions';
import type { WalkSummary } from './summaryQueries';
import { UnsavedNoteGuard } from './UnsavedNoteGuard';
import { useNoteDraft } from './useNoteDraft';

interface SummaryProps {
  summary: WalkSummary;
  onClose: () => void;
}

function getTitle(walk: Walk): string {
  if (countMissingSteps(walk) === 0) {
    return 'Goal reached';
  }
  return walk.status === 'completed' ? 'Back home' : 'Walk ended';
}

interface SummaryHeaderProps {
  walk: Walk;
  /** Omits the badge, which takes a line of its own at large text sizes. */
  isCompact?: boolean;
  onBack?: () => void;
}

function SummaryHeader({ walk, isCompact = false, onBack }: SummaryHeaderProps): ReactElement {
  const day = formatShortDay(walk.startedAt, useToday());
  const caption = `${day} · ${formatTime(walk.startedAt)}–${formatTime(walk.endedAt)}`;
  return (
    <Header title={getTitle(walk)} caption={caption} onBack={onBack}>
      {!isCompact && <WalkStatusBadge status={walk.status} />}
    </Header>
  );
}

export function ReadOnlySummary({ summary, onClose }: SummaryProps): ReactElement {
  const { walk } = summary;
  return (
    <Screen
      header={<SummaryHeader walk={walk} onBack={onClose} />}
      footer={<SummaryActions walk={walk} />}>
      <ScreenScrollView>
        <RouteCard summary={summary} />
        <GoalCard walk={walk} />
        {walk.note !== null && <NoteText note={walk.note} />}
      </ScreenScrollView>
    </Screen>
  );
}

/** The summary of the walk that has just ended. */
export function EditableSummary({ summary, onClose }: SummaryProps): ReactElement {
  const { walk } = summary;
  const lateSteps = useLateSteps(walk);
  const draft = useNoteDraft(walk);
  const [isEditing, setIsEditing] = useState(false);
  const isLargeText = useIsLargeText();
  // The keyboard may cover the footer's space for the home indicator.
  const keyboardOffset = SPACING.sm - useBottomPadding();
  const scrollView = useRef<ScrollView>(null);

  // The note is the last card. The keyboard resizes the scroll view, and typing resizes its content.
  function revealNote(): void {
    if (isEditing || draft.hasSaveError) {
      scrollView.current?.scrollToEnd();
    }
  }

  const footer = <SummaryActions walk={{ ...walk, note: draft.note }} onDone={onClose} />;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.container}>
      <Screen
        header={<SummaryHeader walk={walk} isCompact={isEditing && isLargeText} />}
        footer={footer}>
        <ScreenScrollView ref={scrollView} onLayout={revealNote} onContentSizeChange={revealNote}>
          {lateSteps.hasSaveError && (
            <Banner
              icon="alert-outline"
              title="Your latest steps could not be saved."
              detail="Free up some storage. Longway keeps trying while this screen is open."
            />
          )}
          <RouteCard summary={summary} />
          <GoalCard walk={walk} />
          {walk.status === 'completed' && <StrideOfferCard />}
          <NoteEditor draft={draft} isEditing={isEditing} onEditingChange={setIsEditing} />
        </ScreenScrollView>
      </Screen>
      <UnsavedNoteGuard draft={draft} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
