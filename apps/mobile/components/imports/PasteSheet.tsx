import { t } from '@fundbook/shared';
import { useState } from 'react';
import { Button, Input, Sheet } from '@/components/ui';

export function PasteSheet({ onDone, onClose }: { onDone(text: string): unknown; onClose(): void }) {
  const [text, setText] = useState('');
  return (
    <Sheet title={t('Paste cells')} onClose={onClose}>
      <Input
        label={t('Cells copied from a spreadsheet')}
        hint={t('Copy the headings too, if there are any.')}
        multiline
        autoFocus
        autoCorrect={false}
        style={{ height: 160 }}
        value={text}
        onChangeText={setText}
      />
      <Button label={t('Preview')} needsServer disabled={text.trim() === ''} onPress={() => onDone(text)} />
    </Sheet>
  );
}
