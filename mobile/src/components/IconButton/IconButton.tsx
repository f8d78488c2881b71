import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY, RADII, SHADOWS } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon, type IconName } from '../Icon';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** Adds the stronger shadow that a button over a map needs. */
  isFloating?: boolean;
  isProminent?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  isFloating = false,
  isProminent = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isFloating && styles.floating,
        isProminent && styles.prominent,
        pressed && styles.pressed,
      ]}>
      <Icon name={icon} color={isProminent ? 'onPrimary' : 'textPrimary'} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  floating: { borderWidth: 1, borderColor: colors.overlayBorder, boxShadow: SHADOWS.floating },
  prominent: { borderColor: colors.primary, backgroundColor: colors.primary },
  pressed: { opacity: PRESSED_OPACITY },
}));
