import { create } from 'zustand';

const useClockStore = create(() => ({ now: Date.now() }));

/** The time, to within a minute: enough for "5 min ago" and for expiry. */
export const useNow = () => useClockStore((state) => state.now);
export const tick = () => useClockStore.setState({ now: Date.now() });
