import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { type ColorName, radii, spacing, useTheme } from '../../../theme';
import { AppText } from '../../atoms/AppText';
import { Icon } from '../../atoms/Icon';
import { Touchable } from '../../atoms/Touchable';
import { getChoiceLetter } from './choiceLetter';

export type ChoiceStatus = 'neutral' | 'selected' | 'correct' | 'wrong';

const STATUS_COLORS: Record<
  ChoiceStatus,
  Record<'border' | 'background' | 'badge' | 'onBadge', ColorName>
> = {
  neutral: { border: 'border', background: 'surface', badge: 'tint', onBadge: 'text' },
  selected: { border: 'action', background: 'tint', badge: 'action', onBadge: 'onAction' },
  correct: { border: 'success', background: 'successTint', badge: 'success', onBadge: 'onSuccess' },
  wrong: { border: 'danger', background: 'dangerTint', badge: 'danger', onBadge: 'onDanger' },
};

interface ChoiceRowProps {
  displayIndex: number;
  text: string;
  isCode: boolean;
  status: ChoiceStatus;
  /** Present once the answer is revealed. */
  note?: string;
  /** Absent once the answer is revealed. */
  onPress?: () => void;
}

export function ChoiceRow({
  displayIndex,
  text,
  isCode,
  status,
  note,
  onPress,
}: ChoiceRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { border, background, badge, onBadge } = STATUS_COLORS[status];
  const letter = getChoiceLetter(displayIndex);
  const isGraded = status === 'correct' || status === 'wrong';
  const gradeLabel = t(status === 'correct' ? 'study.correctChoice' : 'study.chosenChoice');
  const label = [`${letter}. ${text}`, isGraded && gradeLabel, note].filter(Boolean).join('\n');
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={status === 'selected' || status === 'wrong'}
      testID={`choice-${displayIndex}`}
      disabled={onPress === undefined}
      onPress={onPress}
      style={[
        styles.row,
        isLargeText && styles.stackedRow,
        { borderColor: colors[border], backgroundColor: colors[background] },
      ]}
    >
      <View
        style={[styles.badge, isLargeText && styles.largeBadge, { backgroundColor: colors[badge] }]}
      >
        {isGraded ? (
          <Icon
            icon={status === 'correct' ? Check : X}
            size={18}
            color={onBadge}
            strokeWidth={2.6}
          />
        ) : (
          <AppText variant="caption" weight="bold" font="figures" color={onBadge}>
            {letter}
          </AppText>
        )}
      </View>
      <View style={isLargeText ? styles.stackedTexts : styles.texts}>
        {isGraded && (
          <AppText variant="caption" weight="bold" color={badge}>
            {gradeLabel}
          </AppText>
        )}
        <AppText variant={isCode ? 'note' : 'body'} font={isCode ? 'monospace' : 'language'}>
          {text}
        </AppText>
        {note !== undefined && (
          <AppText variant="note" color="secondaryText">
            {note}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1.5,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.xs },
  badge: {
    width: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  largeBadge: { width: 40, minHeight: 40 },
  texts: { flex: 1, gap: 2 },
  stackedTexts: { alignSelf: 'stretch', gap: spacing.xs },
});
