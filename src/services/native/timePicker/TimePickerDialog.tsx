import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { TimePickerProps } from '../../timePicker';
import { formatPickerDate, parsePickerDate, PICKER_TIME_ZONE } from './pickerDate';

/**
 * The Android system dialog. It is opened imperatively because the library's component resets the
 * dial whenever a callback prop changes.
 */
export function TimePickerDialog({ time, labels, onConfirm, onCancel }: TimePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatPickerDate(date)));
  const cancelSelection = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parsePickerDate(time),
      timeZoneName: PICKER_TIME_ZONE,
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.cancel },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('time');
    };
  }, [time, labels.confirm, labels.cancel]);

  return null;
}
