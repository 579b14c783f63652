import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { questionBank } from '../../content';
import type { Question } from '../../domain/questions/question';
import { useLocalize } from '../../i18n';
import { spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';
import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';

interface QuestionRowProps {
  question: Question;
  onPress: () => void;
  /** Extra lines under the stem. */
  children?: ReactNode;
  /** What a screen reader says for `children`. */
  detailLabel?: string;
  /** A separate control at the end of the row. It replaces the chevron. */
  action?: ReactNode;
}

/** A question in a list: its topic and the start of its stem. */
export function QuestionRow({
  question,
  onPress,
  children,
  detailLabel,
  action,
}: QuestionRowProps): ReactElement {
  const localize = useLocalize();
  const topicName = localize(questionBank.getTopic(question.topicId).name);
  const stem = localize(question.stem);
  const label = `${topicName}: ${stem}`;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={detailLabel === undefined ? label : `${label} ${detailLabel}`}
        onPress={onPress}
        style={styles.target}
      >
        <View style={styles.texts}>
          <AppText variant="caption" weight="bold" color="secondaryText">
            {topicName}
          </AppText>
          <AppText variant="note" numberOfLines={3}>
            {stem}
          </AppText>
          {children}
        </View>
        {action === undefined && <Icon icon={ChevronRight} color="secondaryText" />}
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.xs,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
