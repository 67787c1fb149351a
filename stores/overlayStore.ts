import { create } from 'zustand';

/** While an overlay is open, the screens behind it are hidden from screen readers. */
export const useOverlayStore = create<{ openCount: number }>(() => ({ openCount: 0 }));

/** Returns the function that unregisters the overlay. */
export function registerOverlay(): () => void {
  useOverlayStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useOverlayStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}
