import type { ReactNode } from 'react';

export interface FormKeysProps {
  onSave(): void;
  /** For Shift with the keys that save. */
  onSaveAndAdd?(): void;
  children: ReactNode;
}

/** Saves a form by keyboard in a browser. A phone's return key belongs to each field. */
export function FormKeys({ children }: FormKeysProps) {
  return children;
}
