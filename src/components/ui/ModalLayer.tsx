import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

// `aria-modal` hides only a view's siblings, and only on iOS. Sheets and dialogs are nested in
// portals, so everything below the top one is hidden from screen readers explicitly.

/** The open sheets and dialogs, the top one last. */
const useModalStore = create<{ modalIds: string[] }>(() => ({ modalIds: [] }));

/** Registers the calling component as an open modal, and returns whether a later one covers it. */
export function useModalLayer(): { isCovered: boolean } {
  const modalId = useId();
  useEffect(() => {
    useModalStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () =>
      useModalStore.setState(({ modalIds }) => ({
        modalIds: modalIds.filter((id) => id !== modalId),
      }));
  }, [modalId]);
  return { isCovered: useModalStore(({ modalIds }) => modalIds.slice(0, -1).includes(modalId)) };
}

/** Hides `children` from screen readers while a sheet or dialog is open. */
export function BaseLayer({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useModalStore(({ modalIds }) => modalIds.length > 0);
  return (
    // Without `collapsable`, toggling `aria-hidden` would reparent every native screen.
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
