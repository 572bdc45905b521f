import type { Control } from 'react-hook-form';
import type { EntryFormResult, EntryFormValues } from './form-values';

export type EntryControl = Control<EntryFormValues, unknown, EntryFormResult>;
