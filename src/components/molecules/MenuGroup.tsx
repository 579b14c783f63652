import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';

interface MenuGroupProps {
  title: string;
  /** One element per row. */
  children: ReactNode;
}

/** A titled card of menu rows with a divider between them. */
export function MenuGroup({ title, children }: MenuGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <AppText
        role="heading"
        variant="note"
        weight="bold"
        color="secondaryText"
        style={styles.title}
      >
        {title}
      </AppText>
      <Card style={styles.card}>
        {Children.map(children, (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { gap: spacing.sm, paddingBottom: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  card: { gap: 0, padding: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
