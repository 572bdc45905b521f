import { create } from 'zustand';

interface PlanLimit {
  message: string;
  /** Does again what the limit stopped. */
  resume?(): unknown;
}

/** Why Subscription was opened. It is not in the address, where anyone could write the app's own notice. */
export const usePlanLimit = create<PlanLimit | null>(() => null);
