import type { ComponentType } from 'react';

/** A phone's screen reader goes by where rows are drawn, so the list's own cell serves. */
export const ListCell: ComponentType | undefined = undefined;
