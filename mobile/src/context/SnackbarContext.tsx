import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Text } from '../components/Text';
import { RADII, SPACING } from '../theme/tokens';
import { createRequiredContext } from './createRequiredContext';

const MESSAGE_DURATION_MS = 5000;
/** Keeps the message above the primary button at the bottom of a screen. */
const BOTTOM_OFFSET = 92;

const [SnackbarContext, useSnackbar] =
  createRequiredContext<(message: string) => void>('SnackbarContext');

export { useSnackbar };

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState('');
  const [isVisible, setIsVisible] = useState(false);
  const showMessage = useCallback((text: string) => {
    setMessage(text);
    setIsVisible(true);
    AccessibilityInfo.announceForAccessibility(text);
  }, []);

  return (
    <SnackbarContext value={showMessage}>
      {children}
      <Snackbar
        key={message}
        visible={isVisible}
        duration={MESSAGE_DURATION_MS}
        onDismiss={() => setIsVisible(false)}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}>
        <Text variant="smallLabel" color="background">
          {message}
        </Text>
      </Snackbar>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { borderRadius: RADII.md, marginHorizontal: SPACING.screen },
});
