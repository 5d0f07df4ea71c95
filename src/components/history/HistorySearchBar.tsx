import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, Stack, TextField, useBackHandler } from '@/components/ui';
import type { HistoryBrowser } from '@/hooks/useHistoryBrowser';
import { MAX_NAME_LENGTH } from '@/models/exercise';
import { spacing } from '@/theme/tokens';

/** Replaces the title and the recap during a search, so that results show above the keyboard. */
export function HistorySearchBar({
  selection,
  updateSelection,
}: Pick<HistoryBrowser, 'selection' | 'updateSelection'>): ReactElement {
  const closeSearch = (): void => updateSelection({ query: null });
  useBackHandler(closeSearch, useIsFocused());

  return (
    <Row gap="md" style={styles.bar}>
      <Stack isFlexible>
        <TextField
          label="Search history"
          isLabelHidden
          icon="magnify"
          placeholder={selection.view === 'sessions' ? 'Name, note or exercise' : 'Exercise'}
          value={selection.query ?? ''}
          onChangeText={(query) => updateSelection({ query })}
          maxLength={MAX_NAME_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
      </Stack>
      <Button label="Cancel" variant="link" onPress={closeSearch} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
