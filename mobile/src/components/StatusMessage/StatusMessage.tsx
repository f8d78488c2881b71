import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Text } from '../Text';
import { Title } from '../Title';

export interface StatusMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Actions below the message. */
  children?: ReactNode;
}

/** An empty or error state, centred in the space that it is given. */
export function StatusMessage({
  icon,
  tone,
  title,
  message,
  children,
}: StatusMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <IconDisc icon={icon} tone={tone} size={64} />
      </View>
      <Title isCentered>{title}</Title>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  icon: { marginBottom: SPACING.sm },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.lg },
});
