import { create } from 'zustand';

/** Increases whenever loaded screen data may be stale: after a write, or as time passes. */
export const useRevisionStore = create<{ revision: number }>(() => ({ revision: 0 }));

export function invalidateScreenData(): void {
  useRevisionStore.setState(({ revision }) => ({ revision: revision + 1 }));
}
