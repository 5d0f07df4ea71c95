import type { SplitDay } from '@/models/split';

interface SplitEditorProps {
  days: readonly SplitDay[];
  onChange: (days: SplitDay[]) => void;
}

export function SplitEditor(_props: SplitEditorProps): null {
  return null;
}
