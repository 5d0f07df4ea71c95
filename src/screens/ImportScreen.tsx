import { useState, type ReactElement } from 'react';

import { ImportPreview } from '@/components/import/ImportPreview';
import { ImportResult } from '@/components/import/ImportResult';
import { ImportStart } from '@/components/import/ImportStart';
import { playSuccessHaptic } from '@/components/ui';
import type { PickedLog } from '@/hooks/useLogPicker';
import type { ImportSummary } from '@/models/import';

export function ImportScreen(): ReactElement {
  const [picked, setPicked] = useState<PickedLog | null>(null);
  const [result, setResult] = useState<ImportSummary | null>(null);

  function handleImported(summary: ImportSummary): void {
    playSuccessHaptic();
    setResult(summary);
  }

  if (!picked) return <ImportStart onPicked={setPicked} />;
  if (result) {
    return <ImportResult source={picked.log.source} fileName={picked.fileName} summary={result} />;
  }
  return (
    <ImportPreview picked={picked} onImported={handleImported} onCancel={() => setPicked(null)} />
  );
}
