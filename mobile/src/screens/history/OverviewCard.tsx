import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MapCredit } from '../../components/MapCredit';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { PRESSED_OPACITY, RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { type HistoryFigures, useStreetMap } from './historyQueries';
import { StreetMap } from './StreetMap';
import { WeekStats } from './WeekStats';

const MAP_HEIGHT = 200;
const MAP_PADDING = { top: SPACING.lg, right: SPACING.xl, bottom: 28, left: SPACING.xl };

interface OverviewCardProps {
  figures: HistoryFigures;
  onEnlarge: () => void;
}

export function OverviewCard({ figures, onEnlarge }: OverviewCardProps): ReactElement {
  const styles = useStyles();
  const { data: lines, isError, refetch } = useStreetMap();

  return (
    <Card>
      {lines && !isError ? (
        <Pressable
          role="button"
          aria-label="Enlarge the map of your streets"
          onPress={onEnlarge}
          style={({ pressed }) => pressed && styles.pressed}>
          <StreetMap lines={lines} lineWidth={2.5} padding={MAP_PADDING} style={styles.map} />
          <View style={styles.enlargeHint}>
            <Icon name="arrow-expand" size={16} />
          </View>
          <MapCredit />
        </Pressable>
      ) : (
        <View style={styles.placeholder}>
          {isError ? (
            <>
              <Text color="textSecondary" isCentered>
                Your map could not be loaded.
              </Text>
              <Button label="Retry" variant="text" onPress={() => refetch()} />
            </>
          ) : (
            <Spinner />
          )}
        </View>
      )}
      <WeekStats figures={figures} />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  map: { height: MAP_HEIGHT, pointerEvents: 'none' },
  pressed: { opacity: PRESSED_OPACITY },
  placeholder: {
    minHeight: MAP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    backgroundColor: colors.surfaceVariant,
  },
  enlargeHint: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
