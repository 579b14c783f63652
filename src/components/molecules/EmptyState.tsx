import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Illustration, type IllustrationProps } from './Illustration';

interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

/** An empty or error state. It centers itself in the space that its parent leaves. */
export function EmptyState({
  title,
  message,
  children,
  ...illustrationProps
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration {...illustrationProps} />
      <View style={styles.group}>
        <AppText role="heading" variant="heading" centered>
          {title}
        </AppText>
        <AppText color="secondaryText" centered>
          {message}
        </AppText>
      </View>
      {children !== undefined && <View style={styles.group}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  group: { gap: spacing.sm },
});
