import { t, type DayRange } from '@fundbook/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SyncStrip } from '@/components/sync/SyncStrip';
import { Button, Column, Inline, RangeSheet, Screen, SelectField, rangeName } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useIsWide } from '@/hooks/screen/layout';
import { useToday } from '@/hooks/screen/today';

interface ReportScreenProps {
  kind: 'tab' | 'page';
  exportSheet(close: () => void): ReactNode;
  children: ReactNode;
}

export function ReportScreen({ kind, exportSheet, children }: ReportScreenProps) {
  const [isExporting, setIsExporting] = useState(false);
  return (
    <Screen
      list
      spreads
      title={t('Reports')}
      kind={kind}
      strip={<SyncStrip />}
      actions={
        <Button
          kind="link"
          icon="share-square-o"
          label={t('Export')}
          style={styles.export}
          onPress={() => setIsExporting(true)}
        />
      }
    >
      {children}
      {isExporting && exportSheet(() => setIsExporting(false))}
    </Screen>
  );
}

interface ReportFieldsProps {
  fundPicker: ReactNode;
  groupPicker?: ReactNode;
  range: DayRange;
  yearStartMonth: number | undefined;
  onRange(range: DayRange): void;
}

export function ReportFields({ fundPicker, groupPicker, range, yearStartMonth, onRange }: ReportFieldsProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isWide = useIsWide();
  const dates = rangeName(range, useToday(), yearStartMonth);
  return (
    <Inline wrap align="flex-start" style={styles.fields}>
      {fundPicker && (
        <Column style={isWide || !groupPicker ? styles.field : styles.wholeLine}>{fundPicker}</Column>
      )}
      {groupPicker && <Column style={styles.field}>{groupPicker}</Column>}
      <Column style={styles.field}>
        <SelectField label={t('Dates')} value={dates} onPress={() => setIsOpen(true)} />
      </Column>
      {isOpen && (
        <RangeSheet
          value={range}
          yearStartMonth={yearStartMonth}
          onChange={onRange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  fields: { rowGap: SPACE.cards },
  // Each starts at the width of its text, so that long dates get a line of their own and are not cut.
  field: { flexGrow: 1, maxWidth: '100%' },
  wholeLine: { width: '100%' },
  export: { paddingHorizontal: SPACE.cards },
});
