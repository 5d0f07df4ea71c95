import type { ReactElement } from 'react';

import { SelectRow, type Option } from '@/components/ui';
import { useAppContext } from '@/hooks/useAppContext';
import { AGE_LIMITS } from '@/models/profile';

const UNSET_OPTION: Option<string> = { value: 'unset', label: 'Not set' };

/** Newest first. The list extends to a `storedYear` that has since left the range. */
function listYearOptions(currentYear: number, storedYear: number | null): Option<string>[] {
  const oldestYear = Math.min(currentYear - AGE_LIMITS.max, storedYear ?? currentYear);
  const options = [UNSET_OPTION];
  for (let year = currentYear - AGE_LIMITS.min; year >= oldestYear; year -= 1) {
    options.push({ value: String(year), label: String(year) });
  }
  return options;
}

interface BirthYearRowProps {
  value: number | null;
  onChange: (value: number | null) => void;
}

export function BirthYearRow({ value, onChange }: BirthYearRowProps): ReactElement {
  const context = useAppContext();
  return (
    <SelectRow
      icon="cake-variant-outline"
      title="Birth year"
      options={listYearOptions(new Date(context.getNow()).getFullYear(), value)}
      value={value === null ? UNSET_OPTION.value : String(value)}
      onChange={(selected) => onChange(selected === UNSET_OPTION.value ? null : Number(selected))}
    />
  );
}
