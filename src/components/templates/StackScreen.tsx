import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useBottomGap } from '../../hooks/useBottomInsets';
import { pageStyles } from './pageStyles';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';

interface StackScreenProps {
  /** Usually a `ScreenHeader`. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** A scrolling page between a fixed header and an optional fixed footer. */
export function StackScreen({ header, footer, children, testID }: StackScreenProps): ReactElement {
  const paddingBottom = useBottomGap();
  return (
    <ScreenFrame testID={testID}>
      {header}
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[pageStyles.content, footer === undefined && { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer !== undefined && <ScreenFooter>{footer}</ScreenFooter>}
    </ScreenFrame>
  );
}
