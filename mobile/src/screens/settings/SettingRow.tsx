import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

interface SettingRowProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  /** The control. It moves below the label when it does not fit beside it. */
  children?: ReactNode;
}

export function SettingRow({
  icon,
  label,
  isDestructive = false,
  children,
}: SettingRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <Icon name={icon} color={isDestructive ? 'error' : 'textSecondary'} />
        <Text variant="label" color={isDestructive ? 'error' : 'textPrimary'} style={styles.label}>
          {label}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** Makes a whole row the touch target. */
export function RowButton(props: Omit<PressableProps, 'style'>): ReactElement {
  const styles = useStyles();
  return <Pressable role="button" style={({ pressed }) => pressed && styles.pressed} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingVertical: 6,
    paddingHorizontal: SPACING.lg,
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 44,
  },
  label: { flexShrink: 1 },
  pressed: { backgroundColor: colors.surfaceVariant },
}));
