import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { useRepositories, useSettings } from '../../context/AppDataContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { getStrideOfferM, MAX_STRIDE_SAMPLE_COUNT } from '../../history/stride';
import { formatStride } from '../../lib/format';
import { SPACING } from '../../theme/tokens';

/** Renders nothing unless recent walks measure a stride that differs from the setting. */
export function StrideOfferCard(): ReactElement | null {
  const { history } = useRepositories();
  const { settings, updateSettings } = useSettings();
  const queryClient = useQueryClient();
  const showMessage = useSnackbar();
  const { data: samples = [] } = useQuery({
    queryKey: ['walks', 'strideSamples'],
    queryFn: () => history.listStrideSamples(MAX_STRIDE_SAMPLE_COUNT),
    gcTime: 0,
  });
  const decline = useMutation({
    mutationFn: () => history.discardStrideSamples(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['walks'] }),
    onError: () =>
      showMessage('That choice could not be saved. Free up some storage and try again.'),
  });

  const offerM = getStrideOfferM(samples, settings.strideM);
  if (offerM === null) {
    return null;
  }
  const offered = formatStride(offerM, settings.units);
  const current = formatStride(settings.strideM, settings.units);

  async function acceptOffer(strideM: number): Promise<void> {
    if (await updateSettings({ strideM })) {
      showMessage(`Your stride is now ${offered}.`);
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <IconDisc icon="ruler" />
        <View style={styles.details}>
          <Text variant="heading">Your stride measures {offered}</Text>
          <Text variant="smallBody" color="textSecondary">
            That is what your recent walks show. With it, routes end closer to your goal.
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button label={`Keep ${current}`} variant="text" onPress={() => decline.mutate()} />
        <Button label={`Use ${offered}`} variant="text" onPress={() => acceptOffer(offerM)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: 14,
    paddingHorizontal: 10,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  details: { flex: 1, gap: 2 },
});
