import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useBackupRestore } from '@/hooks/useBackupRestore';

import { RestoreDialogs } from './RestoreDialogs';

export function RestoreBackupButton(): ReactElement {
  const restore = useBackupRestore();
  return (
    <>
      <Button label="Restore a backup" variant="link" onPress={restore.chooseFile} />
      <RestoreDialogs restore={restore} />
    </>
  );
}
