import { create } from 'zustand';

/** Why Subscription was opened. It is not in the address, where anyone could write the app's own notice. */
export const usePlanLimit = create<string | null>(() => null);
