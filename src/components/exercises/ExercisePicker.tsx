import { useState, type ReactElement } from 'react';

import { DataView } from '@/components/common/DataView';
import { Sheet } from '@/components/ui';
import { useScreenData } from '@/hooks/useScreenData';
import type { Exercise } from '@/models/exercise';
import { loadExerciseLibrary } from '@/services/exerciseLibrary';
import { sizes } from '@/theme/tokens';

import { ExerciseEditor, type EditorSubject } from './ExerciseEditor';
import { ExerciseSearch } from './ExerciseSearch';

interface ExercisePickerProps {
  isOpen: boolean;
  title?: string;
  initialQuery?: string;
  /** Also offers to create, edit and merge custom exercises. */
  isEditable?: boolean;
  /** The owner closes the sheet. */
  onSelect: (exercise: Exercise) => void;
  onClose: () => void;
}

const SKELETON_HEIGHTS = [sizes.control, sizes.listRow, sizes.listRow];

function OpenExercisePicker({
  title = 'Choose an exercise',
  initialQuery,
  isEditable = false,
  onSelect,
  onClose,
}: Omit<ExercisePickerProps, 'isOpen'>): ReactElement {
  const state = useScreenData(loadExerciseLibrary);
  const [editorSubject, setEditorSubject] = useState<EditorSubject | null>(null);
  const openEditor = isEditable ? setEditorSubject : undefined;
  return (
    <>
      <Sheet title={title} isOpen={editorSubject === null} isFullHeight onClose={onClose}>
        <DataView state={state} skeletonHeights={SKELETON_HEIGHTS}>
          {(library) => (
            <ExerciseSearch
              library={library}
              initialQuery={initialQuery}
              onSelect={onSelect}
              onCreate={openEditor}
              onEdit={openEditor}
            />
          )}
        </DataView>
      </Sheet>
      {editorSubject !== null && state.data && (
        <ExerciseEditor
          subject={editorSubject}
          library={state.data}
          onCreate={onSelect}
          onClose={() => setEditorSubject(null)}
        />
      )}
    </>
  );
}

/** A sheet that searches the catalogue and the custom exercises, recently logged ones first. */
export function ExercisePicker({ isOpen, ...props }: ExercisePickerProps): ReactElement | null {
  return isOpen ? <OpenExercisePicker {...props} /> : null;
}
