import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; run(): unknown };
}

const SHOWN_MS = 4000;
let timer: ReturnType<typeof setTimeout> | undefined;

export const useToast = create<Toast | null>(() => null);

export function dismissToast(): void {
  clearTimeout(timer);
  useToast.setState(null, true);
}

export function toast(message: string, action?: Toast['action']): void {
  clearTimeout(timer);
  useToast.setState({ message, action }, true);
  // Reading takes a moment, and deciding to act another.
  timer = setTimeout(dismissToast, action ? 2 * SHOWN_MS : SHOWN_MS);
}
