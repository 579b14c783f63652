import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import type { LucideIcon } from '../atoms/Icon';
import { IconBadge } from '../atoms/IconBadge';

interface ActionCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  actionLabel: string;
  onActionPress: () => void;
}

/** A navy card that sums up a tab and starts its study session. */
export function ActionCard({
  icon,
  title,
  message,
  actionLabel,
  onActionPress,
}: ActionCardProps): ReactElement {
  const styles = useStyles();
  const hasRoomForIcons = !useIsLargeText();
  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        {hasRoomForIcons && <IconBadge icon={icon} color="accent" background="navyControl" />}
        <View style={styles.texts}>
          <AppText role="heading" variant="stem" color="onNavy">
            {title}
          </AppText>
          <AppText variant="note" color="onNavySecondary">
            {message}
          </AppText>
        </View>
      </View>
      <Button
        variant="accent"
        icon={hasRoomForIcons ? Play : undefined}
        label={actionLabel}
        onPress={onActionPress}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.primary,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
