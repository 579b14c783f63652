import Brain from 'lucide-react-native/icons/brain';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Dices from 'lucide-react-native/icons/dices';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { questionBank } from '../../content';
import { PASS_LINE_PERCENT } from '../../domain/mockExam/mockAttempt';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { IconBadge } from '../atoms/IconBadge';
import { Touchable } from '../atoms/Touchable';
import { BottomSheet } from './BottomSheet';

const FACTORS = [
  { id: 'seen', icon: Brain },
  { id: 'unseen', icon: Dices },
  { id: 'weights', icon: Scale },
] as const;

function MethodSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheet title={t('plan.method.title')} onDismiss={onDismiss}>
      {FACTORS.map(({ id, icon }) => (
        <View key={id} style={styles.factor}>
          <IconBadge icon={icon} size={40} />
          <View style={styles.factorTexts}>
            <AppText variant="label">{t(`plan.method.${id}.title`)}</AppText>
            <AppText variant="note" color="secondaryText">
              {t(`plan.method.${id}.body`, { passLine: PASS_LINE_PERCENT })}
            </AppText>
          </View>
        </View>
      ))}
      <View style={styles.caveat}>
        <AppText variant="note">
          {t('plan.method.caveat', { questionCount: questionBank.questions.length })}
        </AppText>
      </View>
    </BottomSheet>
  );
}

/** "How is this calculated?" and the sheet that it opens. */
export function ReadinessMethodLink(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('plan.method.title')}
        onPress={() => setIsOpen(true)}
        style={styles.link}
      >
        <Icon icon={CircleQuestionMark} size={16} color="secondaryText" />
        <AppText variant="caption" color="secondaryText" style={styles.linkLabel}>
          {t('plan.method.title')}
        </AppText>
      </Touchable>
      {isOpen && <MethodSheet onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  linkLabel: { flexShrink: 1 },
  factor: { flexDirection: 'row', gap: spacing.md },
  factorTexts: { flex: 1, gap: 2 },
  caveat: { padding: spacing.md, borderRadius: radii.sm, backgroundColor: colors.tint },
}));
