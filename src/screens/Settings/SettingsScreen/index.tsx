import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/atoms/AppText';
import { ResetDialog } from '../../../components/organisms/ResetDialog';
import { TabScreen } from '../../../components/templates/TabScreen';
import { AboutSection } from './components/AboutSection';
import { DataSection } from './components/DataSection';
import { DisplaySection } from './components/DisplaySection';
import { ReminderSection } from './components/ReminderSection';
import { StudySection } from './components/StudySection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [isResetOpen, setIsResetOpen] = useState(false);
  return (
    <>
      <TabScreen>
        <AppText role="heading" variant="title">
          {t('common.tabs.Settings')}
        </AppText>
        <StudySection />
        <ReminderSection />
        <DisplaySection />
        <DataSection onReset={() => setIsResetOpen(true)} />
        <AboutSection />
      </TabScreen>
      {isResetOpen && <ResetDialog onClose={() => setIsResetOpen(false)} />}
    </>
  );
}
