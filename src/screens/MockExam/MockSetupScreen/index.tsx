import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { SectionHeader } from '../../../components/molecules/SectionHeader';
import { RunningMockStatus } from '../../../components/organisms/RunningMockStatus';
import { StackScreen } from '../../../components/templates/StackScreen';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import type { RootScreenProps } from '../../../navigation/types';
import { startMock } from '../../../store/mockThunks';
import { selectRunningMock } from '../../../store/selectors';
import { IconNote } from '../components/IconNote';
import { AllocationCard } from './components/AllocationCard';
import { FormatCard } from './components/FormatCard';
import { HistoryLink } from './components/HistoryLink';

export function MockSetupScreen({ navigation }: RootScreenProps<'MockSetup'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runningMock = useAppSelector(selectRunningMock);

  const openExam = (): void => {
    // The second tap of a double tap would replace the exam screen itself.
    if (navigation.isFocused()) {
      dispatch(startMock());
      navigation.replace('MockExam');
    }
  };

  return (
    <StackScreen
      header={<ScreenHeader title={t('mock.title')} />}
      footer={
        <Button
          variant="accent"
          icon={Play}
          label={t(runningMock ? 'mock.continue' : 'mock.setup.start')}
          onPress={openExam}
        />
      }
    >
      {runningMock && (
        <Card>
          <RunningMockStatus mock={runningMock} />
        </Card>
      )}
      <FormatCard />
      <HistoryLink onPress={() => navigation.navigate('MockHistory', undefined, { pop: true })} />
      <AllocationCard />
      <Card>
        <SectionHeader title={t('mock.setup.rulesTitle')} />
        <IconNote icon={Timer} text={t('mock.setup.clockRule')} />
        <IconNote icon={Flag} text={t('mock.setup.navigationRule')} />
        <IconNote icon={EyeOff} text={t('mock.setup.explanationRule')} />
      </Card>
    </StackScreen>
  );
}
