import { leftToRight, t, type Reading, type ReadingPatch } from '@fundbook/shared';
import { useState } from 'react';
import { Button, PickerField, SectionLabel, type Option } from '@/components/ui';
import { useFromFund } from '@/hooks/data/fund-view';
import { dotted } from '@/lib/i18n/format';
import type { FundView } from '@/lib/sync/overlay';
import { ColumnRoles } from './ColumnRoles';
import type { ReadingControls } from './OpenPoints';
import { encodingNames } from './wording';

const placesInUse = ({ replica }: FundView) => replica.parts.places.filter(({ retired }) => !retired);

type Setting = Exclude<keyof Reading, 'columns' | 'skipLines'>;

/** How the file is read. What decides which money goes where is always in view, and the rest on request. */
export function ReadingForm(controls: ReadingControls) {
  const { preview, isBusy, onChange } = controls;
  const { reading, sheets, questions } = preview;
  const places = useFromFund(preview.fundId, placesInUse).data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && questions.some(({ about }) => about === 'columns')) setIsOpen(true);

  function picker<Name extends Setting>(name: Name, label: string, options: Option<ReadingPatch[Name]>[]) {
    if (reading[name] === null || options.length < 2) return null;
    return (
      <PickerField<unknown>
        label={label}
        options={options}
        value={reading[name]}
        disabled={isBusy}
        onChange={(value) => onChange({ [name]: value })}
      />
    );
  }

  const encodings = Object.entries({ [reading.encoding ?? 'utf-8']: '', ...encodingNames() });
  return (
    <>
      {picker(
        'sheet',
        t('Sheet'),
        sheets.map((name) => ({ value: name, label: name })),
      )}
      {reading.columns.place === null &&
        picker(
          'placeId',
          t('Place'),
          places.map(({ id, name }) => ({ value: id, label: name })),
        )}
      {isOpen ? (
        <>
          <SectionLabel>{t('Columns')}</SectionLabel>
          <ColumnRoles {...controls} />
          {picker('dateOrder', t('Dates'), [
            { value: 'dmy', label: t('Day first') },
            { value: 'mdy', label: t('Month first') },
            { value: 'ymd', label: t('Year first, or the month by name') },
          ])}
          {picker('decimalMark', t('Decimal mark'), [
            { value: '.', label: dotted(t('Point'), leftToRight('1,234.50')) },
            { value: ',', label: dotted(t('Comma'), leftToRight('1.234,50')) },
          ])}
          {reading.columns.amount !== null &&
            picker('positiveIs', t('An amount with no minus is'), [
              { value: 'income', label: t('Income') },
              { value: 'expense', label: t('Expense') },
            ])}
          {picker(
            'encoding',
            t('Text encoding'),
            encodings.map(([value, name]) => ({ value, label: dotted(name, leftToRight(value)) })),
          )}
          {picker('similar', t('Similar rows'), [
            { value: 'skip', label: t('The same: skip') },
            { value: 'add', label: t('Different: add') },
          ])}
          {picker('beforeOpening', t('Earlier rows were counted in the starting balance'), [
            { value: 'inside', label: t('Yes: keep the balance') },
            { value: 'extra', label: t('No: change the balance') },
          ])}
        </>
      ) : (
        <Button
          kind="secondary"
          icon="sliders"
          label={t('Change how it is read')}
          onPress={() => setIsOpen(true)}
        />
      )}
    </>
  );
}
