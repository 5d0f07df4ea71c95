import type { ReactElement } from 'react';

import { Badge, Row } from '@/components/ui';
import { MUSCLE_LABELS, type Muscle } from '@/models/muscle';

export function MuscleBadges({ muscles }: { muscles: readonly Muscle[] }): ReactElement {
  return (
    <Row isWrapping gap="xs">
      {muscles.map((muscle) => (
        <Badge key={muscle} label={MUSCLE_LABELS[muscle]} />
      ))}
    </Row>
  );
}
