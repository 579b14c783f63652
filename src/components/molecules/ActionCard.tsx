import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { NavyCard } from '../atoms/Card';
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
  const hasRoomForIcon = !useIsLargeText();
  return (
    <NavyCard>
      <View style={styles.summary}>
        {hasRoomForIcon && <IconBadge icon={icon} color="accent" background="navyControl" />}
        <View style={styles.texts}>
          <AppText role="heading" variant="stem" color="onNavy">
            {title}
          </AppText>
          <AppText variant="note" color="onNavySecondary">
            {message}
          </AppText>
        </View>
      </View>
      <Button variant="accent" icon={Play} label={actionLabel} onPress={onActionPress} />
    </NavyCard>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
