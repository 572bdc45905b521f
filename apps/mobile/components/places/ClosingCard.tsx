import { closedThroughPhrase, may, t } from '@fundbook/shared';
import { useState } from 'react';
import { Button, Card, Column, IconTile, Inline, SectionLabel, Text } from '@/components/ui';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { ClosingSheet } from './ClosingSheet';

export function ClosingCard({ fund }: { fund: ShownFund }) {
  const [isOpen, setIsOpen] = useState(false);
  const { closedThrough } = fund;
  const mayClose = may('editFund', fund);
  if (!closedThrough && !mayClose) return null;
  return (
    <>
      <SectionLabel>{t('Closing')}</SectionLabel>
      <Card role="group" aria-label={t('Closing')}>
        <Inline gap="cards">
          <IconTile icon={closedThrough ? 'lock' : 'unlock'} />
          <Column gap="hair" grow>
            <Text variant="label">
              {closedThrough ? closedThroughPhrase(fund)() : t('The books are open.')}
            </Text>
            <Text variant="meta">
              {t('Nobody can change a figure in a closed period, so an approved report stays true.')}
            </Text>
          </Column>
        </Inline>
        {mayClose && (
          <Button
            kind="secondary"
            label={closedThrough ? t('Change or reopen') : t('Close the books')}
            onPress={() => setIsOpen(true)}
          />
        )}
      </Card>
      {isOpen && <ClosingSheet fund={fund} onClose={() => setIsOpen(false)} />}
    </>
  );
}
