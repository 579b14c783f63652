import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Icon } from '../../../../components/atoms/Icon';
import { Touchable } from '../../../../components/atoms/Touchable';
import { LegendItem } from '../../../../components/molecules/LegendItem';
import { BottomSheet } from '../../../../components/organisms/BottomSheet';
import {
  countMockItems,
  type MockItem,
  type RunningMock,
} from '../../../../domain/mockExam/mockAttempt';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../../../theme';

const COLUMN_COUNT = 5;

function FlagMark(): ReactElement {
  return <Icon icon={Flag} size={14} color="warning" fill="warningFill" />;
}

interface NavigatorCellProps {
  item: MockItem;
  questionNumber: number;
  isCurrent: boolean;
  onPress: () => void;
}

function NavigatorCell({
  item,
  questionNumber,
  isCurrent,
  onPress,
}: NavigatorCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAnswered = item.chosenIndex !== null;
  const labelParts = [
    t('mock.questionNumber', { number: questionNumber }),
    t(isAnswered ? 'mock.states.answered' : 'mock.states.blank'),
    item.flagged && t('mock.states.flagged'),
    isCurrent && t('mock.states.current'),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.cell, isCurrent && styles.current]}
    >
      <View style={[styles.tile, isAnswered ? styles.answered : styles.blank]}>
        <AppText
          variant="note"
          weight="bold"
          font="figures"
          color={isAnswered ? 'onAction' : 'text'}
        >
          {questionNumber}
        </AppText>
      </View>
      {item.flagged && (
        <View style={styles.flag}>
          <FlagMark />
        </View>
      )}
    </Touchable>
  );
}

interface NavigatorSheetProps {
  mock: RunningMock;
  onSelect: (index: number) => void;
  onDismiss: () => void;
}

export function NavigatorSheet({ mock, onSelect, onDismiss }: NavigatorSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { answeredCount, blankCount, flaggedCount } = countMockItems(mock.items);
  return (
    <BottomSheet title={t('mock.navigator.title')} onDismiss={onDismiss}>
      <View style={styles.legend}>
        <LegendItem gap={spacing.xs} label={`${t('mock.states.answered')} ${answeredCount}`}>
          <View style={[styles.swatch, styles.answered]} />
        </LegendItem>
        <LegendItem gap={spacing.xs} label={`${t('mock.states.blank')} ${blankCount}`}>
          <View style={[styles.swatch, styles.blank]} />
        </LegendItem>
        <LegendItem gap={spacing.xs} label={`${t('mock.states.flagged')} ${flaggedCount}`}>
          <FlagMark />
        </LegendItem>
        <LegendItem gap={spacing.xs} label={t('mock.states.current')}>
          <View style={[styles.swatch, styles.current]} />
        </LegendItem>
      </View>
      <View style={styles.grid}>
        {mock.items.map((item, index) => (
          <NavigatorCell
            key={item.questionId}
            item={item}
            questionNumber={index + 1}
            isCurrent={index === mock.currentIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  swatch: { width: 14, height: 14, borderRadius: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: {
    width: `${100 / COLUMN_COUNT}%`,
    minHeight: MIN_TOUCH_SIZE + 2,
    padding: 2,
    borderRadius: radii.md,
    borderWidth: 2.5,
    borderColor: 'transparent',
  },
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
  answered: { backgroundColor: colors.action },
  blank: { borderWidth: 1, borderColor: colors.strongBorder },
  current: { borderWidth: 2.5, borderColor: colors.success },
  flag: {
    position: 'absolute',
    top: -2,
    right: -2,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.warningTint,
  },
}));
