import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useEntrance } from '../../animations/useEntrance';
import { Button, type ButtonProps } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import { SPACING } from '../../theme/tokens';
import { PageDots } from './PageDots';

export interface Pager {
  pageIndex: number;
  pageCount: number;
  showNextPage(): void;
  showPreviousPage(): void;
}

interface OnboardingPageProps {
  pager: Pager;
  illustration: ReactNode;
  title: string;
  punctuation?: '.' | '?';
  body: string;
  children?: ReactNode;
  /** Defaults to a Continue button. */
  action?: ButtonProps;
}

export function OnboardingPage({
  pager,
  illustration,
  title,
  punctuation,
  body,
  children,
  action = { label: 'Continue', onPress: pager.showNextPage },
}: OnboardingPageProps): ReactElement {
  const entranceStyle = useEntrance(SPACING.lg);
  return (
    <Screen
      footer={
        <>
          <PageDots pageIndex={pager.pageIndex} pageCount={pager.pageCount} />
          <Button {...action} />
        </>
      }>
      <ScreenScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
        {illustration}
        {pager.pageIndex > 0 && (
          <View style={styles.back}>
            <IconButton
              icon="arrow-left"
              accessibilityLabel="Back"
              isFloating
              onPress={pager.showPreviousPage}
            />
          </View>
        )}
        <Animated.View style={[styles.content, entranceStyle]}>
          <Title isLarge punctuation={punctuation}>
            {title}
          </Title>
          <Text color="textSecondary">{body}</Text>
          {children && <View style={styles.controls}>{children}</View>}
        </Animated.View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.xl, paddingBottom: SPACING.sm },
  back: { position: 'absolute', top: SPACING.sm + SPACING.md, left: SPACING.screen + SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xs },
  controls: { gap: SPACING.md, marginTop: SPACING.sm, marginHorizontal: -SPACING.xs },
});
