import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/useTheme';
import { LogoMark } from './LogoMark';

interface LaunchScreenProps {
  error: Error | null;
  onRetry: () => void;
}

export function LaunchScreen({ error, onRetry }: LaunchScreenProps): ReactElement {
  const styles = useStyles();
  if (error === null) {
    return (
      <View style={styles.loading}>
        <LogoMark />
        <View style={styles.spinner}>
          <Spinner />
        </View>
      </View>
    );
  }
  return (
    <Screen footer={<Button label="Try again" icon="refresh" onPress={onRetry} />}>
      <ScreenScrollView>
        <StatusMessage
          icon="database-alert-outline"
          tone="warning"
          title="Your walks didn’t open"
          message="Nothing has been deleted. Check that your phone has free storage and that Longway is up to date, then try again.">
          <Text variant="caption" isCentered selectable>
            {error.message}
          </Text>
        </StatusMessage>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  loading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  spinner: { position: 'absolute', top: '62%' },
}));
