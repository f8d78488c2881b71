import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { applyOpacity } from '../../theme/palettes';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Text } from '../Text';

/** The street data credit, at the bottom right of a map. Apple's own label is at the left. */
export function MapCredit({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.credit, style]}>
      <Text variant="smallBody" color="textSecondary" maxFontSizeMultiplier={1} style={styles.text}>
        © OpenStreetMap contributors
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    margin: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(colors.surface, 0.9),
    pointerEvents: 'none',
  },
  text: { fontSize: 10, lineHeight: 16 },
}));
