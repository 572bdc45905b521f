import { t, type SheetFormat } from '@fundbook/shared';
import { useState } from 'react';
import {
  Banner,
  Button,
  Failure,
  Field,
  OfflineNote,
  Segments,
  optionsOf,
  type IconName,
} from '@/components/ui';
import { useSheetSaving, type SheetExport } from '@/hooks/data/exports';
import { useAction } from '@/hooks/screen/actions';
import { messageOf } from '@/lib/i18n/format';

interface ExportChoicesProps {
  sheets: (SheetExport & { label: string; icon: IconName })[];
  /** How many changes the screen counts that the server does not have yet. */
  unsent: number;
  onDone(): void;
}

/** The choice of format and a button for each table, for a sheet. */
export function ExportChoices({ sheets, unsent, onDone }: ExportChoicesProps) {
  const save = useSheetSaving();
  const [format, setFormat] = useState<SheetFormat>('xlsx');
  const [chosen, setChosen] = useState<string>();
  const [failure, setFailure] = useState<string | null>(null);
  const { run, isBusy } = useAction(
    async (sheet: SheetExport) => {
      setChosen(sheet.name);
      setFailure(null);
      // Only then close: iOS does not open the share sheet over a modal that is closing.
      await save(sheet, format);
      onDone();
    },
    (error) => setFailure(messageOf(error)),
  );
  return (
    <>
      <OfflineNote />
      {unsent > 0 && (
        <Banner
          tone="warning"
          message={t(
            '{count, plural, one {# change has not been sent yet, and is} other {# changes have not been sent yet, and are}} not in the file.',
            { count: unsent },
          )}
        />
      )}
      <Field
        label={t('Format')}
        hint={
          format === 'xlsx'
            ? t('For Excel, Numbers, Google Sheets and LibreOffice.')
            : t('For other programs. A spreadsheet may retype an invoice number such as 00123.')
        }
      >
        <Segments
          label={t('Format')}
          options={optionsOf<SheetFormat>({ xlsx: t('Excel (XLSX)'), csv: t('CSV') })}
          value={format}
          onChange={setFormat}
        />
      </Field>
      {sheets.map((sheet, index) => (
        <Button
          key={sheet.name}
          label={sheet.label}
          icon={sheet.icon}
          kind={index === 0 ? 'primary' : 'secondary'}
          needsServer
          disabled={isBusy}
          busy={isBusy && chosen === sheet.name}
          onPress={() => run(sheet)}
        />
      ))}
      <Failure message={failure} />
    </>
  );
}
