import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Animated, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../../theme';

interface HorizontalScrollerProps {
  style?: StyleProp<ViewStyle>;
  children: (viewportWidth: number) => ReactNode;
}

/** Content fitted to the viewport can exceed it by a rounding error. */
const OVERFLOW_TOLERANCE = 1;
const TRACK_MARGIN = spacing.md;

interface ScrollBarProps {
  scrollOffset: Animated.Value;
  viewportWidth: number;
  contentWidth: number;
}

/** Always visible, unlike the system's: a figure cut between two columns would look complete. */
function ScrollBar({ scrollOffset, viewportWidth, contentWidth }: ScrollBarProps): ReactElement {
  const styles = useStyles();
  const ratio = (viewportWidth - 2 * TRACK_MARGIN) / contentWidth;
  const translateX = Animated.multiply(scrollOffset, ratio);
  return (
    <View testID="figure-scroll-bar" style={styles.track}>
      <View style={styles.rail} />
      <Animated.View
        style={[styles.thumb, { width: viewportWidth * ratio, transform: [{ translateX }] }]}
      />
    </View>
  );
}

/** Gives its content the visible width, and scrolls when the content needs more. */
export function HorizontalScroller({ style, children }: HorizontalScrollerProps): ReactElement {
  const containerRef = useRef<View>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const isOverflowing = viewportWidth > 0 && contentWidth > viewportWidth + OVERFLOW_TOLERANCE;
  const content = useMemo(() => children(viewportWidth), [children, viewportWidth]);

  // `onLayout` alone arrives after the first paint, which would move the choices below the figure.
  useLayoutEffect(() => {
    containerRef.current?.measure((_x, _y, width) => setViewportWidth(width));
  }, []);

  return (
    <View ref={containerRef} style={style}>
      <Animated.ScrollView
        testID="figure-scroller"
        horizontal
        scrollEnabled={isOverflowing}
        showsHorizontalScrollIndicator={false}
        tabIndex={isOverflowing ? 0 : undefined}
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollOffset } } }], {
          useNativeDriver: true,
        })}
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
      >
        {content}
      </Animated.ScrollView>
      {isOverflowing && (
        <ScrollBar
          scrollOffset={scrollOffset}
          viewportWidth={viewportWidth}
          contentWidth={contentWidth}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: spacing.xs,
    marginHorizontal: TRACK_MARGIN,
    marginVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  rail: { ...StyleSheet.absoluteFill, opacity: 0.25, backgroundColor: colors.strongBorder },
  thumb: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.strongBorder },
}));
