import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MuscleRoleChip } from '@/components/common/MusclePicker';
import { MuscleRoleSheet } from '@/components/common/MuscleRoleSheet';
import { Card, CardHeader, Chip, ChipGroup, FieldError, Text } from '@/components/ui';
import { setDraftValues } from '@/domain/log/draftChanges';
import { listMuscles, type MuscleRoles } from '@/models/muscle';
import { colors } from '@/theme/tokens';

import { FieldAnchor } from './FieldAnchor';
import type { SectionProps } from './formProps';

export const MusclesCard = memo(function MusclesCard({
  muscles: roles,
  error,
  updateDraft,
  activateField,
}: SectionProps<'muscles'> & { error: string | undefined }): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const muscles = [...listMuscles(roles, 'primary'), ...listMuscles(roles, 'supporting')];

  function openPicker(): void {
    activateField(null);
    setIsPickerOpen(true);
  }

  function changeRoles(changedRoles: MuscleRoles): void {
    updateDraft((previous) => setDraftValues(previous, { muscles: changedRoles }));
  }

  return (
    <FieldAnchor fieldId="muscles">
      <Card gap="xs" style={!!error && styles.invalid}>
        <CardHeader caption="Muscles">
          {muscles.length > 0 && <Text variant="detail">Filled primary, outlined supporting</Text>}
        </CardHeader>
        <ChipGroup>
          {muscles.map((muscle) => (
            <MuscleRoleChip
              key={muscle}
              muscle={muscle}
              role={roles[muscle]}
              onPress={openPicker}
            />
          ))}
          <Chip
            label={muscles.length > 0 ? 'Edit' : 'Choose muscles'}
            icon={muscles.length > 0 ? 'pencil-outline' : 'plus'}
            accessibilityLabel="Choose muscles"
            onPress={openPicker}
          />
        </ChipGroup>
        <FieldError message={error} />
      </Card>
      <MuscleRoleSheet
        isOpen={isPickerOpen}
        value={roles}
        onChange={changeRoles}
        onClose={() => setIsPickerOpen(false)}
      />
    </FieldAnchor>
  );
});

const styles = StyleSheet.create({ invalid: { borderColor: colors.red } });
