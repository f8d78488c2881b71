import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../Button';
import { Text } from '../Text';
import { Title } from '../Title';

interface DialogProps {
  isVisible: boolean;
  title: string;
  punctuation?: '.' | '?';
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function Dialog({
  isVisible,
  title,
  punctuation = '?',
  message,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // In points: on iOS, Paper resolves a percentage against a wrapper of the dialog's own height.
  const maxHeight = useSafeAreaFrame().height - top - bottom - 2 * SPACING.lg;
  return (
    <Portal>
      <PaperDialog visible={isVisible} onDismiss={onCancel} style={[styles.dialog, { maxHeight }]}>
        <View role="alertdialog" aria-label={title} style={styles.layout}>
          <ScrollView
            style={styles.scrollView}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            <Title punctuation={punctuation}>{title}</Title>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
            {children && <View style={styles.children}>{children}</View>}
            <View style={styles.actions}>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                onPress={onConfirm}
              />
              <Button label={cancelLabel} variant="text" onPress={onCancel} />
            </View>
          </ScrollView>
        </View>
      </PaperDialog>
    </Portal>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.overlayBorder,
    backgroundColor: colors.surface,
  },
  layout: { flexShrink: 1 },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
  children: { marginTop: SPACING.sm },
  actions: { gap: SPACING.xs, marginTop: SPACING.md },
}));
