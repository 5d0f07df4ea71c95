import type { ReactElement } from 'react';

import { getSessionIcon } from '@/components/common/sessionIcons';
import { SelectRow, type Option } from '@/components/ui';
import { selectSport } from '@/domain/log/draftSport';
import { listSports } from '@/domain/log/formSections';
import { SPORT_DEFINITIONS, type Sport } from '@/models/sport';

import type { FormProps } from './formProps';

export function SportRow({ draft, updateDraft }: FormProps): ReactElement {
  const options: Option<Sport | 'none'>[] = [
    { value: 'none', label: 'Not set' },
    ...listSports(draft.activityType).map((sport) => ({
      value: sport,
      label: SPORT_DEFINITIONS[sport].label,
    })),
  ];
  return (
    <SelectRow
      title="Sport"
      icon={getSessionIcon(draft)}
      options={options}
      value={draft.sport ?? 'none'}
      onChange={(value) =>
        updateDraft((previous) => selectSport(previous, value === 'none' ? null : value))
      }
    />
  );
}
