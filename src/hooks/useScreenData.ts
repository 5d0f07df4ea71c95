import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import type { ServiceContext } from '@/services/context';
import { invalidateScreenData, useRevisionStore } from '@/stores/revisionStore';
import { describeError } from '@/utils/errors';

import { useAppContext } from './useAppContext';

export interface ScreenData<Data> {
  /** Undefined until the first load; during a reload, the previous result. */
  data: Data | undefined;
  errorMessage: string | null;
  reload: () => void;
}

type Loader<Data> = (context: ServiceContext) => Promise<Data>;

/**
 * Runs `load`, which must have a stable identity, and runs it again when it changes or the data
 * is invalidated. A screen that is not focused waits until it is.
 */
export function useScreenData<Data>(load: Loader<Data>): ScreenData<Data> {
  const context = useAppContext();
  const isFocused = useIsFocused();
  const focusedRevision = useRevisionStore(({ revision }) => (isFocused ? revision : null));
  const [result, setResult] = useState<Omit<ScreenData<Data>, 'reload'>>({
    data: undefined,
    errorMessage: null,
  });
  const loadedRef = useRef<{ load: Loader<Data>; revision: number } | null>(null);

  useEffect(() => {
    const loaded = loadedRef.current;
    if (
      focusedRevision === null ||
      (loaded?.load === load && loaded.revision === focusedRevision)
    ) {
      return undefined;
    }
    let isCurrent = true;
    load(context).then(
      (data) => {
        if (!isCurrent) return;
        loadedRef.current = { load, revision: focusedRevision };
        setResult({ data, errorMessage: null });
      },
      (error: unknown) => {
        if (isCurrent) {
          setResult({
            data: undefined,
            errorMessage: describeError(error, 'Your data couldn’t be read.'),
          });
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [context, load, focusedRevision]);

  return { ...result, reload: invalidateScreenData };
}
