import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui';
import { TREND_DAY_COUNTS } from '@/models/trend';

interface RangePickerProps {
  dayCount: number;
  onChange: (dayCount: number) => void;
}

const OPTIONS = TREND_DAY_COUNTS.map((value) => ({ value, label: `${value} d` }));

export function RangePicker({ dayCount, onChange }: RangePickerProps): ReactElement {
  return (
    <SegmentedControl
      accessibilityLabel="Range in days"
      options={OPTIONS}
      value={dayCount}
      onChange={onChange}
    />
  );
}
