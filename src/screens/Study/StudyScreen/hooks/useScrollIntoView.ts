import { type RefObject, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { useReducedMotion } from '../../../../hooks/useReducedMotion';
import { spacing } from '../../../../theme';

interface ScrollIntoView {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** The view that fills the scroll view. */
  contentRef: RefObject<View | null>;
  targetRef: RefObject<View | null>;
}

/** While `isEnabled`, scrolls the least distance that shows the target whenever layout changes. */
export function useScrollIntoView(isEnabled: boolean): ScrollIntoView {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const scrollToTarget = (): void => {
    if (!isEnabled || contentRef.current === null || viewport.current.height === 0) {
      return;
    }
    targetRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const bottomAlignedOffset = top + height + spacing.md - viewport.current.height;
      // A target taller than the viewport shows its top.
      const y = Math.min(Math.max(viewport.current.offset, bottomAlignedOffset), top - spacing.md);
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    });
  };

  return {
    contentRef,
    targetRef,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onScroll: event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      },
      onLayout: event => {
        viewport.current.height = event.nativeEvent.layout.height;
        scrollToTarget();
      },
      onContentSizeChange: scrollToTarget,
    },
  };
}
