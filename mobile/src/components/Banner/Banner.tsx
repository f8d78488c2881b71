import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner as PaperBanner } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { RADII, SPACING } from '../../theme/tokens';
import { TONE_COLORS } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface BannerProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: 'warning' | 'positive';
  action?: { label: string; onPress: () => void };
}

export function Banner({
  icon,
  title,
  detail,
  tone = 'warning',
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useIsLargeText();
  const { background, foreground } = TONE_COLORS[tone];
  useAnnouncement(detail === undefined ? title : `${title} ${detail}`);

  return (
    <View
      style={[styles.container, !isStacked && styles.row, { backgroundColor: colors[background] }]}>
      <View style={isStacked ? undefined : styles.message}>
        <PaperBanner
          visible
          elevation={0}
          icon={() => <Icon name={icon} color={foreground} />}
          style={styles.banner}
          contentStyle={styles.bannerContent}>
          <Text variant="smallLabel" color={foreground} style={styles.title}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="smallBody" color={foreground}>
              {'\n'}
              {detail}
            </Text>
          )}
        </PaperBanner>
      </View>
      {action && (
        <Button
          variant={tone === 'warning' ? 'warningText' : 'text'}
          style={isStacked && styles.stackedAction}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', borderRadius: RADII.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
  banner: { backgroundColor: 'transparent' },
  // Paper's margins leave room for a second row of actions, which this banner does not use.
  bannerContent: { marginTop: -SPACING.md, marginBottom: -SPACING.xs },
  title: { fontSize: 15, lineHeight: 21 },
  stackedAction: { alignSelf: 'flex-end', marginTop: -SPACING.md },
});
