import type { ReactElement } from 'react';

import { Badge } from '@/components/ui';
import type { RecordStatus } from '@/models/records';

export const RECORD_LABELS: Record<RecordStatus, string> = { current: 'PR', former: 'Former PR' };

interface RecordBadgeProps {
  status: RecordStatus;
  /** Replaces the default label, as in "New PR". */
  label?: string;
}

export function RecordBadge({
  status,
  label = RECORD_LABELS[status],
}: RecordBadgeProps): ReactElement {
  if (status === 'former') return <Badge label={label} />;
  return <Badge label={label} tone="amber" icon="trophy" />;
}
