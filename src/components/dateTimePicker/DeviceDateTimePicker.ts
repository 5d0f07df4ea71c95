import { Platform } from 'react-native';

import { DialogDateTimePicker } from './DialogDateTimePicker';
import { WheelDateTimePicker } from './WheelDateTimePicker';

export const DeviceDateTimePicker =
  Platform.OS === 'ios' ? WheelDateTimePicker : DialogDateTimePicker;
