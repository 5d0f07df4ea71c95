import type { ComponentType } from 'react';

import type { SqlConnection } from '@/database/connection';
import type { ServiceContext } from '@/services/context';
import type { RegionalFormat } from '@/utils/format';

/** The picker opens when it mounts; its owner unmounts it in either callback. */
export interface DateTimePickerProps {
  title: string;
  mode: 'time' | 'datetime';
  /** Epoch milliseconds, as are the other values. */
  value: number;
  maxValue?: number;
  onConfirm: (value: number) => void;
  onCancel: () => void;
}

/** Everything that an entry point supplies to the app. */
export interface AppDependencies extends Omit<ServiceContext, 'database'> {
  openDatabase(): Promise<SqlConnection>;
  getRegionalFormat(): RegionalFormat;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
