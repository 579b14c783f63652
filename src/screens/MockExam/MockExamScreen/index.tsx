import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TapGuard } from '../../../components/atoms/TapGuard';
import type { RunningMock } from '../../../domain/mockExam/mockAttempt';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { mockDiscarded } from '../../../store/historySlice';
import { showMockQuestion, submitMock } from '../../../store/mockThunks';
import { selectRunningMock } from '../../../store/selectors';
import { NavyHeaderFrame } from '../components/NavyHeaderFrame';
import { ExamFooter } from './components/ExamFooter';
import { ExamHeader } from './components/ExamHeader';
import { ExamQuestion } from './components/ExamQuestion';
import { LeaveDialog } from './components/LeaveDialog';
import { NavigatorSheet } from './components/NavigatorSheet';
import { SubmitDialog } from './components/SubmitDialog';

type Overlay = { kind: 'navigator' | 'submit' } | { kind: 'leave'; action: NavigationAction };

function ExamPage({ mock, isRunning }: { mock: RunningMock; isRunning: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const openSubmitDialog = (): void => setOverlay({ kind: 'submit' });
  const item = mock.items[mock.currentIndex];
  if (item === undefined) {
    throw new RangeError(`No mock exam item at currentIndex ${mock.currentIndex}`);
  }

  usePreventRemove(isRunning, ({ data }) => setOverlay({ kind: 'leave', action: data.action }));

  const leaveExam = (action: NavigationAction): void => {
    closeOverlay();
    navigation.dispatch(action);
  };

  return (
    <>
      <TapGuard contentKey={`${mock.currentIndex}/${overlay?.kind}`} style={styles.screen}>
        <NavyHeaderFrame header={<ExamHeader mock={mock} />}>
          {/* A new key gives each question a fresh scroll view, which starts at the top. */}
          <ExamQuestion key={item.questionId} mock={mock} item={item} onSubmit={openSubmitDialog} />
          <ExamFooter
            mock={mock}
            isFlagged={item.flagged}
            onOpenNavigator={() => setOverlay({ kind: 'navigator' })}
            onSubmit={openSubmitDialog}
          />
        </NavyHeaderFrame>
      </TapGuard>
      {isRunning && overlay?.kind === 'navigator' && (
        <NavigatorSheet
          mock={mock}
          onSelect={index => {
            closeOverlay();
            dispatch(showMockQuestion(index));
          }}
          onDismiss={closeOverlay}
        />
      )}
      {isRunning && overlay?.kind === 'submit' && (
        <SubmitDialog
          items={mock.items}
          onConfirm={() => dispatch(submitMock())}
          onDismiss={closeOverlay}
        />
      )}
      {isRunning && overlay?.kind === 'leave' && (
        <LeaveDialog
          onContinueLater={() => leaveExam(overlay.action)}
          onDiscard={() => {
            dispatch(mockDiscarded());
            leaveExam(overlay.action);
          }}
          onDismiss={closeOverlay}
        />
      )}
    </>
  );
}

export function MockExamScreen(): ReactElement | null {
  const runningMock = useAppSelector(selectRunningMock);
  // The last state stays on screen during the transition that follows a submit or a discard.
  const [shownMock, setShownMock] = useState(runningMock);
  if (runningMock !== null && runningMock !== shownMock) {
    setShownMock(runningMock);
  }
  return shownMock && <ExamPage mock={shownMock} isRunning={runningMock !== null} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
