import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Title } from '../Title';

interface HeaderProps {
  title: string;
  /** Shown in lower case. */
  caption?: string;
  onBack?: () => void;
  /** Trailing buttons or a badge. They move below the title when they do not fit beside it. */
  children?: ReactNode;
}

export function Header({ title, caption, onBack, children }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-left" accessibilityLabel="Back" onPress={onBack} />}
      <View style={styles.content}>
        <View style={styles.titles}>
          <Title>{title}</Title>
          {caption !== undefined && (
            <Text variant="caption" style={styles.caption}>
              {caption}
            </Text>
          )}
        </View>
        {children && <View style={styles.trailing}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: MIN_TOUCH_TARGET },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  titles: { flexShrink: 1, gap: 2 },
  caption: { textTransform: 'lowercase' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
