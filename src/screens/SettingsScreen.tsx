import type { ReactElement } from 'react';

import { StackHeader } from '@/components/common/StackHeader';
import { AboutSection } from '@/components/settings/AboutSection';
import { BackupSection } from '@/components/settings/BackupSection';
import { DeleteAllButton } from '@/components/settings/DeleteAllButton';
import { ExportSection } from '@/components/settings/ExportSection';
import { RecoverySection } from '@/components/settings/RecoverySection';
import { TrainingSection } from '@/components/settings/TrainingSection';
import { Screen } from '@/components/ui';

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <TrainingSection />
      <RecoverySection />
      <BackupSection />
      <ExportSection />
      <AboutSection />
      <DeleteAllButton />
    </Screen>
  );
}
