import { Platform } from 'react-native';

import { DeviceDateTimePicker } from '@/components/dateTimePicker/DeviceDateTimePicker';
import type { AppDependencies } from '@/platform/dependencies';
import { deviceFileAccess } from '@/platform/deviceFileAccess';

import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { browserFileAccess } from './browser/browserFileAccess';

/** A phone keeps its real pickers and share sheet; a browser gets replacements. */
export const platformAdapters: Pick<AppDependencies, 'files' | 'DateTimePicker'> =
  Platform.OS === 'web'
    ? { files: browserFileAccess, DateTimePicker: BrowserDateTimePicker }
    : { files: deviceFileAccess, DateTimePicker: DeviceDateTimePicker };
