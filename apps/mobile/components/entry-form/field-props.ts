import type { ShownFund } from '@/lib/sync/dashboard-view';
import type { EntryFormApi } from './form-values';

/** What every part of the Entry form is given. */
export interface EntryFieldProps {
  form: EntryFormApi;
  fund: ShownFund;
}
