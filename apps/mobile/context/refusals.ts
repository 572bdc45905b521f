import { create } from 'zustand';

/** Counts the times that a form was refused, so that an error which already shows comes into view again. */
export const useRefusalCount = create(() => 0);

export const countRefusal = () => useRefusalCount.setState((count) => count + 1);
