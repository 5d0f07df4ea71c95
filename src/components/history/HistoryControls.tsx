import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, IconButton, Row, SegmentedControl, Stack, type Option } from '@/components/ui';
import type { HistoryBrowser, HistorySelection } from '@/hooks/useHistoryBrowser';
import { ACTIVITY_LABELS, ACTIVITY_TYPES } from '@/models/activity';
import { spacing } from '@/theme/tokens';

type HistoryControlsProps = Pick<HistoryBrowser, 'selection' | 'updateSelection'>;

const VIEW_OPTIONS: readonly Option<HistorySelection['view']>[] = [
  { value: 'sessions', label: 'Sessions' },
  { value: 'records', label: 'Records' },
];

function TypeFilter({ selection, updateSelection }: HistoryControlsProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Session type">
      {[undefined, ...ACTIVITY_TYPES].map((activityType) => (
        <Chip
          key={activityType ?? 'all'}
          role="radio"
          label={activityType ? ACTIVITY_LABELS[activityType] : 'All'}
          isSelected={activityType === selection.activityType}
          onPress={() => updateSelection({ activityType })}
        />
      ))}
    </Row>
  );
}

function RecordLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <Row>
      <Chip
        label="Custom exercises"
        icon="pencil-outline"
        onPress={() => navigation.navigate('CustomExercises')}
      />
      <Chip
        label="How records work"
        icon="book-open-outline"
        onPress={() => navigation.navigate('Article', { articleId: 'records' })}
      />
    </Row>
  );
}

export function HistoryControls(props: HistoryControlsProps): ReactElement {
  const { selection, updateSelection } = props;
  return (
    <Stack gap="sm">
      <Row>
        <Stack isFlexible>
          <SegmentedControl
            accessibilityLabel="History view"
            options={VIEW_OPTIONS}
            value={selection.view}
            onChange={(view) => updateSelection({ view })}
          />
        </Stack>
        {selection.query === null && (
          <IconButton
            icon="magnify"
            accessibilityLabel="Search"
            onPress={() => updateSelection({ query: '' })}
          />
        )}
      </Row>
      <ScrollView
        key={selection.view}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        {selection.view === 'sessions' ? <TypeFilter {...props} /> : <RecordLinks />}
      </ScrollView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The chips scroll under the screen's padding.
  chipScroller: { marginHorizontal: -spacing.lg },
  chips: { paddingHorizontal: spacing.lg },
});
