import { type ReactElement, type Ref, useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/useTheme';

export type ScrollAreaProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/** A scroll view whose bottom edge is ruled while its content overflows. */
export function ScrollArea({
  style,
  onLayout,
  onContentSizeChange,
  ...props
}: ScrollAreaProps): ReactElement {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={[styles.area, contentHeight > viewportHeight && styles.overflowing, style]}
      onLayout={event => {
        setViewportHeight(event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
      onContentSizeChange={(width, height) => {
        setContentHeight(height);
        onContentSizeChange?.(width, height);
      }}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  area: { borderBottomWidth: 1, borderBottomColor: 'transparent' },
  overflowing: { borderBottomColor: colors.inactive },
}));
