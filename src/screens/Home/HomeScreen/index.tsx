import type { ReactElement } from 'react';

import { TabScreen } from '../../../components/templates/TabScreen';
import { ChallengeCard } from './components/ChallengeCard';
import { DisclaimerBanner } from './components/DisclaimerBanner';
import { HomeHeader } from './components/HomeHeader';
import { MockCard } from './components/MockCard';
import { TodayCard } from './components/TodayCard';

export function HomeScreen(): ReactElement {
  return (
    <TabScreen>
      <HomeHeader />
      <DisclaimerBanner />
      <TodayCard />
      <ChallengeCard />
      <MockCard />
    </TabScreen>
  );
}
