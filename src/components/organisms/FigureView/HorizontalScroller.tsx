import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, type StyleProp, useWindowDimensions, type ViewStyle } from 'react-native';

interface HorizontalScrollerProps {
  style?: StyleProp<ViewStyle>;
  children: (viewportWidth: number) => ReactNode;
}

/** Content fitted to the viewport can exceed it by a rounding error. */
const OVERFLOW_TOLERANCE = 1;

/** Gives its content the visible width, and scrolls when the content needs more. */
export function HorizontalScroller({ style, children }: HorizontalScrollerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  // Close to the measured width, so that the first layout barely moves what is below the figure.
  const [viewportWidth, setViewportWidth] = useState(useWindowDimensions().width);
  const [contentWidth, setContentWidth] = useState(0);
  const isOverflowing = contentWidth > viewportWidth + OVERFLOW_TOLERANCE;

  // iOS has no persistent scroll bar.
  useEffect(() => {
    if (isOverflowing) {
      scrollViewRef.current?.flashScrollIndicators();
    }
  }, [isOverflowing]);

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="figure-scroller"
      horizontal
      persistentScrollbar
      scrollEnabled={isOverflowing}
      showsHorizontalScrollIndicator={isOverflowing}
      tabIndex={isOverflowing ? 0 : undefined}
      style={style}
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
    >
      {children(viewportWidth)}
    </ScrollView>
  );
}
