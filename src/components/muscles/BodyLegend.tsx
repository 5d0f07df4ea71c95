import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Stack, Text } from '@/components/ui';
import { muscleColors, type MuscleColorName } from '@/theme/bodyColors';
import { FIXED_LAYOUT_FONT_SCALE, radii, sizes } from '@/theme/tokens';

import { MUSCLE_COLOR_LABELS } from './muscleText';

export function BodyLegend({
  colorNames,
}: {
  colorNames: readonly MuscleColorName[];
}): ReactElement {
  return (
    <Stack gap="xs" aria-hidden>
      {colorNames.map((colorName) => (
        <Row key={colorName}>
          <View style={[styles.swatch, { backgroundColor: muscleColors[colorName] }]} />
          <Text variant="detail" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
            {MUSCLE_COLOR_LABELS[colorName]}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  swatch: { width: sizes.bar, height: sizes.bar, borderRadius: radii.full },
});
