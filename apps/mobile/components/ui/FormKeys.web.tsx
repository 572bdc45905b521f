import type { KeyboardEvent } from 'react';
import type { FormKeysProps } from './FormKeys';

/** Enter saves from a one-line field, and Ctrl or Cmd with Enter from anywhere in the form. */
export function FormKeys({ onSave, onSaveAndAdd = onSave, children }: FormKeysProps) {
  function handle(event: KeyboardEvent) {
    const { key, target, currentTarget, nativeEvent } = event;
    // A sheet's keys pass through here too, though it lies elsewhere in the page.
    const isInForm = target instanceof Node && currentTarget.contains(target);
    const saves = event.ctrlKey || event.metaKey || target instanceof HTMLInputElement;
    if (key !== 'Enter' || nativeEvent.isComposing || !isInForm || !saves) return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) (event.shiftKey ? onSaveAndAdd : onSave)();
  }

  return (
    <div style={{ display: 'contents' }} onKeyDownCapture={handle}>
      {children}
    </div>
  );
}
