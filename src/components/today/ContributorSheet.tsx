import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Figure, Row, Sheet, Stack, Text } from '@/components/ui';
import type { ComponentKey } from '@/models/readiness';
import { colors, radii, spacing } from '@/theme/tokens';
import { formatSigned } from '@/utils/format';

import { CONTRIBUTORS, getPointsColor, type ContributorText } from './contributor';

interface ContributorSheetProps {
  componentKey: ComponentKey;
  points: number;
  text: ContributorText;
  onCheckIn: () => void;
  onClose: () => void;
}

export function ContributorSheet({
  componentKey,
  points,
  text,
  onCheckIn,
  onClose,
}: ContributorSheetProps): ReactElement {
  const navigation = useNavigation();
  const { label, articleId } = CONTRIBUTORS[componentKey];

  function openArticle(): void {
    onClose();
    navigation.navigate('Article', { articleId });
  }

  return (
    <Sheet title={label} isOpen onClose={onClose}>
      <Figure
        variant="display"
        value={formatSigned(points)}
        unit={Math.abs(points) === 1 ? 'point today' : 'points today'}
        color={getPointsColor(points)}
      />
      {text.facts.length > 0 && (
        <Row align="stretch" isWrapping>
          {text.facts.map((fact) => (
            <Stack key={fact.label} accessible gap="xxs" style={styles.fact}>
              <Text variant="detail">{fact.label}</Text>
              <Text variant="rowTitle">{fact.value}</Text>
            </Stack>
          ))}
        </Row>
      )}
      <Text>{text.explanation}</Text>
      {componentKey === 'modifiers' && (
        <Button label={text.facts.length > 0 ? 'Edit check-in' : 'Check in'} onPress={onCheckIn} />
      )}
      {componentKey === 'sleep' && text.facts.length === 0 && (
        <Button label="Enter hours slept" onPress={onCheckIn} />
      )}
      <Button
        label="Learn more"
        icon="book-open-outline"
        variant="secondary"
        onPress={openArticle}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.raised,
  },
});
