import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Palette } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';

interface SpinnerProps {
  color?: keyof Palette;
  isLarge?: boolean;
}

export function Spinner({ color = 'accent', isLarge = false }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={colors[color]}
      size={isLarge ? 'large' : 'small'}
    />
  );
}
