import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { Button } from '../atoms/Button';
import { NavyCard } from '../atoms/Card';
import type { LucideIcon } from '../atoms/Icon';
import { NavySummary } from './NavySummary';

interface ActionCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  actionLabel: string;
  onActionPress: () => void;
}

/** A navy card that summarizes a tab and starts its study session. */
export function ActionCard({
  icon,
  title,
  message,
  actionLabel,
  onActionPress,
}: ActionCardProps): ReactElement {
  return (
    <NavyCard>
      <NavySummary
        icon={icon}
        color="accent"
        background="navyControl"
        title={title}
        message={message}
      />
      <Button variant="accent" icon={Play} label={actionLabel} onPress={onActionPress} />
    </NavyCard>
  );
}
