import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Deferred } from '../../../components/atoms/Deferred';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { PaceNotice } from '../../../components/organisms/PaceNotice';
import { TabScreen } from '../../../components/templates/TabScreen';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { selectDailyPlan } from '../../../store/planSelectors';
import { selectRunningMock, selectSettings } from '../../../store/selectors';
import { spacing } from '../../../theme';
import { ChallengeCard } from './components/ChallengeCard';
import { DisclaimerBanner } from './components/DisclaimerBanner';
import { HomeHeader } from './components/HomeHeader';
import { HomeLinks } from './components/HomeLinks';
import { MockCard } from './components/MockCard';
import { PastExamNotice } from './components/PastExamNotice';
import { ReadinessCard } from './components/ReadinessCard';
import { TodayCard } from './components/TodayCard';

export function HomeScreen(): ReactElement {
  const plan = useFocusedSelector(selectDailyPlan);
  const { disclaimerDismissed } = useFocusedSelector(selectSettings);
  const isMockRunning = useFocusedSelector(selectRunningMock) !== null;
  const { action, examDateState, paceWarning } = plan;
  return (
    // A running exam moves to the top, and a new key scrolls there.
    <TabScreen key={String(isMockRunning)}>
      <HomeHeader countdown={plan} />
      {isMockRunning && <MockCard />}
      <TodayCard action={action} />
      {/* A notice that closes moves the next card under the finger. */}
      <TapGuard
        contentKey={`${paceWarning === null} ${examDateState} ${disclaimerDismissed}`}
        style={styles.cards}
      >
        {paceWarning !== null && <PaceNotice warning={paceWarning} />}
        {examDateState === 'past' && <PastExamNotice />}
        {!disclaimerDismissed && <DisclaimerBanner />}
        <ChallengeCard />
        <Deferred>
          <ReadinessCard />
          {!isMockRunning && <MockCard />}
          <HomeLinks />
        </Deferred>
      </TapGuard>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
