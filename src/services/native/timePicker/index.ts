import { Platform } from 'react-native';

import type { TimePicker as TimePickerComponent } from '../../timePicker';
import { TimePickerDialog } from './TimePickerDialog';
import { TimePickerSheet } from './TimePickerSheet';

export const TimePicker: TimePickerComponent =
  Platform.OS === 'ios' ? TimePickerSheet : TimePickerDialog;
