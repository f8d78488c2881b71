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

/** Where Paper starts the message, beside the icon. */
const TITLE_OFFSET = 54;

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
  const isActionBelow = useIsLargeText();
  const { background, foreground } = TONE_COLORS[tone];
  useAnnouncement(detail === undefined ? title : `${title} ${detail}`);
  const actionButton = action && (
    <Button
      variant={tone === 'warning' ? 'warningText' : 'text'}
      style={styles.action}
      {...action}
    />
  );

  return (
    <View style={[styles.container, { backgroundColor: colors[background] }]}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <PaperBanner
            visible
            elevation={0}
            icon={() => <Icon name={icon} color={foreground} />}
            style={styles.banner}
            contentStyle={styles.bannerContent}>
            <Text variant="label" color={foreground} style={styles.titleText}>
              {title}
            </Text>
          </PaperBanner>
        </View>
        {!isActionBelow && actionButton}
      </View>
      {detail !== undefined && (
        <Text variant="smallBody" color={foreground} style={styles.detail}>
          {detail}
        </Text>
      )}
      {isActionBelow && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', borderRadius: RADII.md },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  banner: { backgroundColor: 'transparent' },
  // Paper's margins leave room for a second row of actions, which this banner does not use.
  bannerContent: { marginTop: -SPACING.md, marginBottom: -SPACING.xs },
  titleText: { fontSize: 15 },
  detail: {
    marginTop: -10,
    marginRight: SPACING.lg,
    marginBottom: SPACING.md,
    marginLeft: TITLE_OFFSET,
    pointerEvents: 'none',
  },
  action: { alignSelf: 'flex-end', marginBottom: 3, marginRight: SPACING.xs },
});
