import { t } from '@fundbook/shared';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, type Notice } from '@/constants/theme';
import type { DraftGuard } from '@/hooks/data/drafts';
import { useColors } from '@/hooks/screen/theme';
import { Button } from './Button';
import { Inline } from './Layout';
import { Text } from './Text';

interface PromptProps {
  message: string;
  tone?: Notice;
  action: string;
  onPress(): void;
}

/** One tinted line, with the one thing to do about it. */
export function Prompt({ message, tone = 'info', action, onPress }: PromptProps) {
  const { fill, border } = useColors()[tone];
  return (
    <Inline wrap aria-live="polite" style={[styles.prompt, { backgroundColor: fill, borderColor: border }]}>
      <Text tone={tone} style={styles.message}>
        {message}
      </Text>
      <Button kind="link" label={action} onPress={onPress} />
    </Inline>
  );
}

/** Says why a form did not open as it usually does. */
export function DraftNote({ draft }: { draft: DraftGuard }) {
  return (
    draft.isRestored && (
      <Prompt message={t('Your unsaved draft is back.')} action={t('Start over')} onPress={draft.startOver} />
    )
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: SPACE.cards, borderWidth: 1, borderRadius: RADIUS.base },
  message: { flexGrow: 1, flexBasis: 140, paddingVertical: SPACE.tight },
});
