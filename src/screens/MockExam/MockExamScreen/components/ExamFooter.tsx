import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../../components/atoms/Button';
import { IconButton } from '../../../../components/atoms/IconButton';
import { TapGuard } from '../../../../components/atoms/TapGuard';
import { ScreenFooter } from '../../../../components/templates/ScreenFooter';
import type { RunningMock } from '../../../../domain/mockExam/mockAttempt';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { showMockQuestion, toggleMockFlag } from '../../../../store/mockThunks';
import { createThemedStyles, radii, spacing } from '../../../../theme';

interface ExamFooterProps {
  mock: RunningMock;
  isFlagged: boolean;
  onOpenNavigator: () => void;
  onSubmit: () => void;
}

export function ExamFooter({
  mock: { currentIndex, items },
  isFlagged,
  onOpenNavigator,
  onSubmit,
}: ExamFooterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isLastQuestion = currentIndex === items.length - 1;
  return (
    <View style={styles.footer}>
      <ScreenFooter background="surface">
        <View style={styles.row}>
          <IconButton
            icon={ChevronLeft}
            background="tint"
            aria-label={t('mock.exam.previous')}
            disabled={currentIndex === 0}
            onPress={() => dispatch(showMockQuestion(currentIndex - 1))}
            style={styles.iconButton}
          />
          <TapGuard contentKey={String(isFlagged)}>
            <IconButton
              icon={Flag}
              color={isFlagged ? 'warning' : 'text'}
              fill={isFlagged ? 'warningFill' : undefined}
              background={isFlagged ? 'warningTint' : 'tint'}
              aria-label={t(isFlagged ? 'mock.exam.unflag' : 'mock.exam.flag')}
              onPress={() => dispatch(toggleMockFlag())}
              style={styles.iconButton}
            />
          </TapGuard>
          <IconButton
            icon={LayoutGrid}
            background="tint"
            aria-label={t('mock.navigator.title')}
            onPress={onOpenNavigator}
            style={styles.iconButton}
          />
          <Button
            variant={isLastQuestion ? 'accent' : 'filled'}
            label={t(isLastQuestion ? 'mock.exam.submit' : 'mock.exam.next')}
            onPress={isLastQuestion ? onSubmit : () => dispatch(showMockQuestion(currentIndex + 1))}
            style={styles.mainButton}
          />
        </View>
      </ScreenFooter>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  iconButton: { minWidth: 54, minHeight: 54, borderRadius: radii.md },
  mainButton: { flexGrow: 1 },
}));
