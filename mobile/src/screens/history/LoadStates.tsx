import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ScreenScrollView } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { StatusMessage } from '../../components/StatusMessage';

export function LoadingState(): ReactElement {
  return (
    <View style={styles.loading}>
      <Spinner isLarge />
    </View>
  );
}

export function LoadErrorState({
  title,
  onRetry,
}: {
  title: string;
  onRetry: () => void;
}): ReactElement {
  return (
    <ScreenScrollView>
      <StatusMessage
        icon="database-alert-outline"
        tone="warning"
        title={title}
        message="Longway could not read its storage just now. Nothing was deleted.">
        <Button label="Retry" onPress={onRetry} />
      </StatusMessage>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ loading: { flex: 1, justifyContent: 'center' } });
