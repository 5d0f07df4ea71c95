import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DataView } from '@/components/common/DataView';
import { StackHeader } from '@/components/common/StackHeader';
import { CustomExerciseList } from '@/components/exercises/CustomExerciseList';
import { ExerciseEditor, type EditorSubject } from '@/components/exercises/ExerciseEditor';
import { Button, Screen } from '@/components/ui';
import { useScreenData } from '@/hooks/useScreenData';
import { loadExerciseLibrary } from '@/services/exerciseLibrary';
import { spacing } from '@/theme/tokens';

const SKELETON_HEIGHTS = [64, 64, 64];

export function CustomExercisesScreen(): ReactElement {
  const state = useScreenData(loadExerciseLibrary);
  const [editorSubject, setEditorSubject] = useState<EditorSubject | null>(null);
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title="Custom exercises" />}
      footer={
        <Button
          label="New exercise"
          isDisabled={!state.data}
          onPress={() => setEditorSubject('')}
        />
      }
    >
      <View style={styles.content}>
        <DataView state={state} skeletonHeights={SKELETON_HEIGHTS}>
          {(library) => <CustomExerciseList library={library} onSelect={setEditorSubject} />}
        </DataView>
      </View>
      {editorSubject !== null && state.data && (
        <ExerciseEditor
          subject={editorSubject}
          library={state.data}
          onClose={() => setEditorSubject(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, paddingHorizontal: spacing.lg } });
