import type { Control } from 'react-hook-form';
import type { EntryFormResult, EntryFormValues } from '@/lib/entry-form';

export type EntryControl = Control<EntryFormValues, unknown, EntryFormResult>;
