import { COLUMN_ROLES, t, type ColumnRole } from '@fundbook/shared';
import { useState } from 'react';
import { Badge, Card, Icon, PickerSheet, Row, Text, optionsOf } from '@/components/ui';
import { dotted } from '@/lib/i18n/format';
import type { ReadingControls } from './OpenPoints';
import { ROLE_NAMES } from './wording';

/** The file's columns, each with what it is read as. */
export function ColumnRoles({ preview: { fileColumns, reading }, isBusy, onChange }: ReadingControls) {
  const [opened, setOpened] = useState<number>();
  const roleOf = (index: number) => COLUMN_ROLES.find((role) => reading.columns[role] === index) ?? null;
  const nameOf = (index: number) =>
    fileColumns[index]?.heading || t('Column {number}', { number: index + 1 });

  function give(index: number, role: ColumnRole | null) {
    const former = roleOf(index);
    if (role !== former)
      onChange({ columns: { ...(former && { [former]: null }), ...(role && { [role]: index }) } });
  }

  return (
    <Card flush>
      {fileColumns.map(({ heading, examples }, index) => {
        const role = roleOf(index);
        if (!heading && examples.length === 0) return null;
        return (
          <Row
            key={index}
            title={nameOf(index)}
            titleLines={1}
            detail={
              <Text variant="meta" numberOfLines={1}>
                {dotted(...examples)}
              </Text>
            }
            end={
              <>
                {role ? <Badge label={ROLE_NAMES[role]} /> : <Text variant="meta">{t('Not used')}</Text>}
                <Icon name="chevron-down" tone="muted" />
              </>
            }
            disabled={isBusy}
            onPress={() => setOpened(index)}
          />
        );
      })}
      {opened !== undefined && (
        <PickerSheet<ColumnRole | null>
          title={t('What does “{column}” hold?', { column: nameOf(opened) })}
          options={[{ value: null, label: t('Not used') }, ...optionsOf(ROLE_NAMES)]}
          value={roleOf(opened)}
          onChange={(role) => give(opened, role)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Card>
  );
}
