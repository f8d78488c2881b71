import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SHADOWS } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
