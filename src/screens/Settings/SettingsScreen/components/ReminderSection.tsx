import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup } from '../../../../components/molecules/MenuGroup';
import { LinkRow, SwitchRow } from '../../../../components/molecules/MenuRow';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { enableReminder } from '../../../../store/reminderThunks';
import { usePreferences } from '../hooks/usePreferences';
import { ReminderNote } from './ReminderNote';
import { ReminderTimePicker } from './ReminderTimePicker';

export function ReminderSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [{ reminderOn, reminderTime }, updatePreferences] = usePreferences();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <MenuGroup title={t('settings.reminder.title')}>
        <>
          <SwitchRow
            icon={Bell}
            title={t('settings.reminder.switch')}
            detail={t('settings.reminder.switchDetail')}
            isOn={reminderOn}
            onChange={isOn =>
              isOn ? dispatch(enableReminder()) : updatePreferences({ reminderOn: false })
            }
          />
          <ReminderNote />
        </>
        <LinkRow
          icon={Clock}
          title={t('settings.reminder.time')}
          value={reminderTime}
          onPress={() => setIsPickerOpen(true)}
        />
      </MenuGroup>
      {isPickerOpen && (
        <ReminderTimePicker
          time={reminderTime}
          onConfirm={time => {
            setIsPickerOpen(false);
            updatePreferences({ reminderTime: time });
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
