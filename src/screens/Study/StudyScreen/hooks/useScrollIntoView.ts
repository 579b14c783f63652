import { type RefObject, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { useReducedMotion } from '../../../../hooks/useReducedMotion';
import { spacing } from '../../../../theme';

type ViewRef = RefObject<View | null>;

interface ScrollIntoView {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the one view that holds the scroll view's content. */
  contentRef: ViewRef;
  /** Scrolls the least distance that shows the target, or its top if it is too tall. */
  scrollIntoView(targetRef: ViewRef): void;
}

/** Scrolls `layoutTargetRef`, unless it is null, into view whenever the layout changes. */
export function useScrollIntoView(layoutTargetRef: ViewRef | null): ScrollIntoView {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const scrollIntoView = (targetRef: ViewRef | null): void => {
    if (contentRef.current === null || viewport.current.height === 0) {
      return;
    }
    targetRef?.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const bottomAlignedOffset = top + height + spacing.md - viewport.current.height;
      const y = Math.min(Math.max(viewport.current.offset, bottomAlignedOffset), top - spacing.md);
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    });
  };

  return {
    contentRef,
    scrollIntoView,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onScroll: event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      },
      onLayout: event => {
        viewport.current.height = event.nativeEvent.layout.height;
        scrollIntoView(layoutTargetRef);
      },
      onContentSizeChange: () => scrollIntoView(layoutTargetRef),
    },
  };
}
