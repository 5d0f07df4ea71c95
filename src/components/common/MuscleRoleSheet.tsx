import type { ReactElement } from 'react';

import { Button, Sheet } from '@/components/ui';
import type { MuscleRoles } from '@/models/muscle';

import { MuscleRolePicker } from './MusclePicker';

interface MuscleRoleSheetProps {
  isOpen: boolean;
  value: MuscleRoles;
  onChange: (roles: MuscleRoles) => void;
  onClose: () => void;
}

export function MuscleRoleSheet({
  isOpen,
  value,
  onChange,
  onClose,
}: MuscleRoleSheetProps): ReactElement {
  return (
    <Sheet
      title="Muscles"
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <MuscleRolePicker value={value} onChange={onChange} />
    </Sheet>
  );
}
