import type { ReactElement } from 'react';

import { getSessionIcon } from '@/components/common/sessionIcons';
import { SelectRow, type Option } from '@/components/ui';
import { selectSport } from '@/domain/log/draftSport';
import { listSports } from '@/domain/log/formSections';
import { SPORT_DEFINITIONS, type Sport } from '@/models/sport';

import type { SectionProps } from './formProps';

export function SportRow({
  activityType,
  sport,
  updateDraft,
}: SectionProps<'activityType' | 'sport'>): ReactElement {
  const options: Option<Sport | 'none'>[] = [
    { value: 'none', label: 'Not set' },
    ...listSports(activityType).map((value) => ({ value, label: SPORT_DEFINITIONS[value].label })),
  ];
  return (
    <SelectRow
      title="Sport"
      icon={getSessionIcon({ activityType, sport })}
      options={options}
      value={sport ?? 'none'}
      onChange={(value) =>
        updateDraft((previous) => selectSport(previous, value === 'none' ? null : value))
      }
    />
  );
}
