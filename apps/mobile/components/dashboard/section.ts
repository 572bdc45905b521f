import type { EntryFilter } from '@fundbook/shared';
import type { DashboardView, ShownCurrency } from '@/lib/sync/dashboard-view';

/** What a figure counts. Each fund has categories of its own, so one is given by its name; null is none. */
export type FigureFilter = EntryFilter & { categoryName?: string | null };

/** What each section of the Dashboard is given. */
export interface SectionProps {
  view: DashboardView;
  /** The currency on show. */
  summary: ShownCurrency;
  /** Opens the entries behind a figure of that currency. */
  onOpen(filter: FigureFilter): void;
}
