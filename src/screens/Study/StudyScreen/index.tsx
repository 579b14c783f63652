import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TapGuard } from '../../../components/atoms/TapGuard';
import { getCurrentItem, type StudySession } from '../../../domain/study/session';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectSession } from '../../../store/selectors';
import { CaughtUp } from './components/CaughtUp';
import { QuestionPage } from './components/QuestionPage';
import { SessionSummary } from './components/SessionSummary';

function SessionPage({ session }: { session: StudySession }): ReactElement {
  const item = getCurrentItem(session);
  if (item !== undefined) {
    return <QuestionPage session={session} item={item} />;
  }
  return session.items.length === 0 ? <CaughtUp /> : <SessionSummary session={session} />;
}

/** Runs whichever session the store holds: review, daily challenge or drill. */
export function StudyScreen(): ReactElement {
  const session = useAppSelector(selectSession);
  const stepKey = `${session.items.length}/${session.currentIndex}/${session.answers.length}`;
  return (
    <TapGuard contentKey={stepKey} style={styles.screen}>
      <SessionPage session={session} />
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
