import { useNavigation } from '@react-navigation/native';
import Brain from 'lucide-react-native/icons/brain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/atoms/AppText';
import { MenuGroup } from '../../../../components/molecules/MenuGroup';
import { ControlRow, LinkRow } from '../../../../components/molecules/MenuRow';
import { Stepper } from '../../../../components/molecules/Stepper';
import { DESIRED_RETENTION_RANGE, NEW_PER_DAY_RANGE } from '../../../../domain/settings/settings';
import { toPercent } from '../../../../domain/statistics/accuracy';
import { getStartOfDate } from '../../../../domain/time/localDate';
import { useFormatDate } from '../../../../i18n';
import { usePreferences } from '../hooks/usePreferences';

const RETENTION_PERCENT_RANGE = {
  min: toPercent(DESIRED_RETENTION_RANGE.min, 1),
  max: toPercent(DESIRED_RETENTION_RANGE.max, 1),
};

export function StudySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const [{ newPerDay, desiredRetention, examDate, dailyGoal }, updatePreferences] =
    usePreferences();
  const retentionPercent = toPercent(desiredRetention, 1);
  const examDateText =
    examDate === null
      ? t('settings.study.noExamDate')
      : formatDate(getStartOfDate(examDate), 'date');
  return (
    <MenuGroup title={t('settings.study.title')}>
      <ControlRow
        icon={Sparkles}
        title={t('settings.study.newPerDay')}
        control={
          <Stepper
            label={t('settings.study.newPerDay')}
            value={newPerDay}
            range={NEW_PER_DAY_RANGE}
            onChange={value => updatePreferences({ newPerDay: value })}
          />
        }
      >
        <AppText variant="caption" color="secondaryText">
          {newPerDay === 0
            ? t('settings.study.newPaused')
            : t('settings.study.newPerDayHelp', { count: newPerDay })}
        </AppText>
      </ControlRow>
      <ControlRow
        icon={Brain}
        title={t('settings.study.memoryTarget')}
        control={
          <Stepper
            label={t('settings.study.memoryTarget')}
            value={retentionPercent}
            range={RETENTION_PERCENT_RANGE}
            suffix="%"
            onChange={percent => updatePreferences({ desiredRetention: percent / 100 })}
          />
        }
      >
        <AppText variant="caption" color="secondaryText">
          {t('settings.study.memoryTargetHelp', { percent: retentionPercent })}
        </AppText>
      </ControlRow>
      <LinkRow
        icon={CalendarDays}
        title={t('settings.study.examPlan')}
        detail={t('settings.study.examPlanDetail', { date: examDateText, goal: dailyGoal })}
        onPress={() => navigation.navigate('ExamPlan')}
      />
    </MenuGroup>
  );
}
