import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListSection } from '@/components/common/ListSection';
import { ProgressDialog } from '@/components/data/ProgressDialog';
import { RestoreDialogs } from '@/components/data/RestoreDialogs';
import { describeLastBackup } from '@/components/data/backupLabels';
import { ListRow } from '@/components/ui';
import { useAppContext } from '@/hooks/useAppContext';
import { useBackupCreation } from '@/hooks/useBackupCreation';
import { useBackupRestore } from '@/hooks/useBackupRestore';
import { useSettingsStore } from '@/stores/settingsStore';

export function BackupSection(): ReactElement {
  const context = useAppContext();
  const navigation = useNavigation();
  const lastBackupAt = useSettingsStore((settings) => settings.lastBackupAt);
  const backup = useBackupCreation();
  const restore = useBackupRestore();
  return (
    <>
      <ListSection
        title="Your data"
        footnote="Your phone’s own cloud backup leaves Tonus out. A backup file holds everything, health readings included, and isn’t encrypted, so keep it somewhere private."
      >
        <ListRow
          icon="content-save-outline"
          title="Back up now"
          subtitle={describeLastBackup(lastBackupAt, context.getNow())}
          onPress={backup.run}
        />
        <ListRow
          icon="backup-restore"
          title="Restore a backup"
          subtitle="Replaces the data on this phone"
          onPress={restore.chooseFile}
        />
        <ListRow
          icon="tray-arrow-down"
          title="Import workouts"
          subtitle="From Strong, Hevy or FitNotes"
          onPress={() => navigation.navigate('Import')}
        />
      </ListSection>
      <ProgressDialog progress={backup.progress} />
      <RestoreDialogs restore={restore} />
    </>
  );
}
