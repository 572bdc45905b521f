import { searchable, t } from '@fundbook/shared';
import { useState } from 'react';
import { Button, Input, Sheet, Text } from '@/components/ui';
import { useQuestion, type Question } from '@/context/questions';

function QuestionSheet({
  title,
  message,
  action,
  cancel = t('Cancel'),
  isDestructive,
  typedName,
  answer,
}: Question & { answer(isYes: boolean): void }) {
  const [typed, setTyped] = useState('');
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      <Text tone="secondary">{message}</Text>
      {typedName && (
        <Input
          label={t('Type “{name}” to confirm', { name: typedName })}
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      <Button
        kind={isDestructive ? 'destructive' : 'primary'}
        label={action}
        disabled={searchable(typed) !== searchable(typedName ?? '')}
        onPress={() => answer(true)}
      />
      <Button kind="secondary" label={cancel} onPress={() => answer(false)} />
    </Sheet>
  );
}

export function QuestionHost() {
  const question = useQuestion();
  return question && <QuestionSheet key={question.title} {...question} />;
}
