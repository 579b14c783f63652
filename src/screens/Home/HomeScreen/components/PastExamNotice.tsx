import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanNotice } from '../../../../components/molecules/PlanNotice';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { preferencesChanged } from '../../../../store/settingsSlice';

export function PastExamNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (
    <PlanNotice
      icon={CalendarClock}
      message={t('home.pastExam.message')}
      action={{ label: t('home.pastExam.action'), onPress: () => navigation.navigate('ExamPlan') }}
      secondaryAction={{
        label: t('home.pastExam.finish'),
        onPress: () => dispatch(preferencesChanged({ examDate: null })),
      }}
    />
  );
}
