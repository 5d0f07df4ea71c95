import type { ReactElement } from 'react';

import { ListSection } from '@/components/common/ListSection';
import { ProgressDialog } from '@/components/data/ProgressDialog';
import { Icon, ListRow, ToggleRow } from '@/components/ui';
import { useAppContext } from '@/hooks/useAppContext';
import { useLongAction, type LongAction } from '@/hooks/useLongAction';
import { createCsvExport } from '@/services/export/exportCsv';
import { createJsonExport } from '@/services/export/exportJson';
import { useSettingsStore } from '@/stores/settingsStore';

import { useSettingsUpdate } from './useSettingsUpdate';

const FOOTNOTES = {
  withBiometrics: 'Both files include heart rate and energy. JSON adds HRV, sleep and readiness.',
  withoutBiometrics:
    'Both files leave out HRV, sleep, heart rate, energy and readiness. The CSV still has every session’s load.',
};

function useExport(createExport: typeof createCsvExport): LongAction {
  const context = useAppContext();
  return useLongAction(async (trackProgress) => {
    const file = await trackProgress('Preparing your export', (onProgress) =>
      createExport(context, onProgress),
    );
    await context.files.shareFile(file);
  }, 'Your export couldn’t be created.');
}

export function ExportSection(): ReactElement {
  const includesBiometrics = useSettingsStore((settings) => settings.includeBiometricsInExport);
  const saveSettings = useSettingsUpdate();
  const csvExport = useExport(createCsvExport);
  const jsonExport = useExport(createJsonExport);
  const shareIcon = <Icon name="export-variant" />;
  return (
    <>
      <ListSection
        title="Export"
        footnote={includesBiometrics ? FOOTNOTES.withBiometrics : FOOTNOTES.withoutBiometrics}
      >
        <ListRow
          icon="table"
          title="Export CSV"
          subtitle="One row per session, for spreadsheets"
          trailing={shareIcon}
          hasChevron={false}
          onPress={csvExport.run}
        />
        <ListRow
          icon="code-json"
          title="Export JSON"
          subtitle="Sessions, sets, check-ins and split"
          trailing={shareIcon}
          hasChevron={false}
          onPress={jsonExport.run}
        />
        <ToggleRow
          icon="pulse"
          title="Include biometrics"
          value={includesBiometrics}
          onChange={(isOn) => saveSettings({ includeBiometricsInExport: isOn })}
        />
      </ListSection>
      <ProgressDialog progress={csvExport.progress ?? jsonExport.progress} />
    </>
  );
}
