import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { formatStartTime, groupByMonth } from '../../history/dateLabels';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useToday } from '../../hooks/useToday';
import type { HistoryEntry } from '../../storage/types';
import { SPACING } from '../../theme/tokens';
import { useDeleteWalk } from './historyQueries';
import { SwipeableWalkRow } from './SwipeableWalkRow';

/** In screen heights. Each row holds a gesture handler and an SVG, so few are kept mounted. */
const RENDER_WINDOW_SIZE = 7;

interface WalkListProps {
  entries: HistoryEntry[];
  header: ReactElement;
  footer: ReactElement | null;
  onEndReached: () => void;
  onOpen: (entry: HistoryEntry) => void;
}

export function WalkList({
  entries,
  header,
  footer,
  onEndReached,
  onOpen,
}: WalkListProps): ReactElement {
  const today = useToday();
  const paddingBottom = useBottomPadding();
  const deleteWalk = useDeleteWalk();
  const sections = useMemo(
    () => groupByMonth(entries, today).map(section => ({ ...section, key: section.title })),
    [entries, today],
  );
  const [swipedWalkId, setSwipedWalkId] = useState<string | null>(null);
  // The entry outlives `isVisible`, so that the dialog keeps its text while it fades out.
  const [confirmation, setConfirmation] = useState<{ entry: HistoryEntry; isVisible: boolean }>();

  const changeSwipe = useCallback((walkId: string, isSwiped: boolean) => {
    setSwipedWalkId(currentId => (isSwiped ? walkId : currentId === walkId ? null : currentId));
  }, []);
  const requestDelete = useCallback(
    (entry: HistoryEntry) => setConfirmation({ entry, isVisible: true }),
    [],
  );

  function closeDialog(entry: HistoryEntry): void {
    setConfirmation({ entry, isVisible: false });
    setSwipedWalkId(null);
  }

  return (
    <>
      <SectionList
        testID="walk-list"
        sections={sections}
        extraData={swipedWalkId}
        renderSectionHeader={({ section }) => (
          <Text role="heading" aria-level={2} variant="heading" style={styles.month}>
            {section.title}
          </Text>
        )}
        renderItem={({ item, index, section }) => (
          <SwipeableWalkRow
            entry={item}
            today={today}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            isSwiped={item.id === swipedWalkId}
            onSwipeChange={changeSwipe}
            onPress={onOpen}
            onDelete={requestDelete}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onEndReached={onEndReached}
        onScrollBeginDrag={() => setSwipedWalkId(null)}
        stickySectionHeadersEnabled={false}
        windowSize={RENDER_WINDOW_SIZE}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      {confirmation && (
        <Dialog
          isVisible={confirmation.isVisible}
          title="Delete this walk"
          message={`${formatStartTime(confirmation.entry.startedAt, today)}. It will be removed from your history and your map. This cannot be undone.`}
          confirmLabel="Delete walk"
          isDestructive
          onConfirm={() => {
            deleteWalk.mutate(confirmation.entry.id);
            closeDialog(confirmation.entry);
          }}
          onCancel={() => closeDialog(confirmation.entry)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.screen },
  month: { marginTop: SPACING.screen, marginBottom: SPACING.sm, marginLeft: 2 },
});
