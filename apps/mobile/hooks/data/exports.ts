import type { FundbookApi } from '@fundbook/api-client';
import {
  FILE_NAMES,
  reportRoutes,
  type Day,
  type DayRange,
  type ReportChoices,
  type SheetFormat,
  type SheetStyle,
} from '@fundbook/shared';
import { useAccount } from '@/context/account';
import { useToday } from '@/hooks/screen/today';
import { csvSeparators } from '@/lib/i18n/locale';
import { saveFile, saveLargeFile } from '@/lib/platform/save-file';
import type { FundLabel } from '@/lib/sync/pending-change';

/** A table that the server writes as a workbook or as CSV. */
export interface SheetExport {
  name: string;
  download(api: FundbookApi, style: SheetStyle): Promise<ArrayBuffer>;
}

export const EXPORTS = {
  report: ({ id, name }: FundLabel, choices: ReportChoices): SheetExport => ({
    name: FILE_NAMES.report(name, choices),
    download: (api, style) =>
      api.download(reportRoutes.ofFund, { params: { id }, query: { ...choices, ...style } }),
  }),
  entries: ({ id, name }: FundLabel, { from, to }: DayRange): SheetExport => ({
    name: FILE_NAMES.entries(name, { from, to }),
    download: (api, style) =>
      api.download(reportRoutes.exportEntries, { params: { id }, query: { from, to, ...style } }),
  }),
  arrears: ({ id, name }: FundLabel, today: Day): SheetExport => ({
    name: FILE_NAMES.arrears(name, today),
    download: (api, style) =>
      api.download(reportRoutes.exportArrears, { params: { id }, query: { today, ...style } }),
  }),
  funds: ({ from, to }: DayRange): SheetExport => ({
    name: FILE_NAMES.funds({ from, to }),
    download: (api, style) => api.download(reportRoutes.ofAllFunds, { query: { from, to, ...style } }),
  }),
};

/** Answers the function that hands an export to the share sheet, or to the browser's downloads. */
export function useSheetSaving() {
  const { api } = useAccount().sync;
  return async ({ name, download }: SheetExport, format: SheetFormat) =>
    saveFile(name, format, await download(api, { format, ...(format === 'csv' && csvSeparators()) }));
}

export function useArchiveSaving({ id, name }: FundLabel) {
  const { api } = useAccount().sync;
  const today = useToday();
  return () =>
    saveLargeFile(FILE_NAMES.archive(name, today), 'zip', (receive) =>
      api.stream(
        reportRoutes.exportArchive,
        { params: { id }, query: { today, ...csvSeparators() } },
        receive,
      ),
    );
}
