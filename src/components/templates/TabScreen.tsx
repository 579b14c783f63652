import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView } from 'react-native';

import { useTabBarClearance } from '../../hooks/useBottomInsets';
import { pageStyles } from './pageStyles';
import { ScreenFrame } from './ScreenFrame';

/** A scrolling tab page whose content ends above the floating tab bar. */
export function TabScreen({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const paddingBottom = useTabBarClearance();
  useScrollToTop(scrollRef);
  return (
    <ScreenFrame>
      <ScrollView ref={scrollRef} contentContainerStyle={[pageStyles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
