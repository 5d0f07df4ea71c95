import type { ReactElement } from 'react';

import { SegmentedControl, Stack, Text, useIsCompact } from '@/components/ui';
import { formatRelativeDateTime } from '@/utils/format';
import { HOUR_MS } from '@/utils/time';

const PREVIEW_HOURS = [0, 12, 24, 48, 72];

interface PreviewControlProps {
  now: number;
  previewHours: number;
  onChange: (previewHours: number) => void;
}

export function PreviewControl({ now, previewHours, onChange }: PreviewControlProps): ReactElement {
  const sign = useIsCompact() ? '' : '+';
  const options = PREVIEW_HOURS.map((hours) => ({
    value: hours,
    label: hours === 0 ? 'Now' : `${sign}${hours} h`,
  }));
  return (
    <Stack gap="sm">
      <SegmentedControl
        accessibilityLabel="Preview recovery"
        options={options}
        value={previewHours}
        onChange={onChange}
      />
      {previewHours > 0 && (
        <Text variant="detail" align="center">
          If you rest until {formatRelativeDateTime(now + previewHours * HOUR_MS, now)}
        </Text>
      )}
    </Stack>
  );
}
