import { LIMITS, t } from '@fundbook/shared';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Input } from '@/components/ui';
import { DENSE_ROW, TYPE } from '@/constants/theme';
import { useIsInView, useIsWide } from '@/hooks/screen/layout';
import { useSettled } from '@/hooks/screen/settled';
import { useShortcut } from '@/hooks/screen/shortcuts';

const DENSE = { minHeight: DENSE_ROW, paddingVertical: 0, fontSize: TYPE.body.fontSize };

interface SearchBoxProps {
  value: string | undefined;
  autoFocus: boolean;
  /** Called when the typing pauses. */
  onChange(q: string | undefined): void;
}

export function SearchBox({ value = '', autoFocus, onChange }: SearchBoxProps) {
  const input = useRef<TextInput>(null);
  /** Null while the box shows what the address holds. */
  const [typed, setTyped] = useState<string | null>(null);
  const settled = useSettled(typed);
  const search = (text: string | null) =>
    text !== null && text.trim() !== value && onChange(text.trim() || undefined);
  const searchAfterPause = useEffectEvent(search);
  useEffect(() => void searchAfterPause(settled), [settled]);
  useShortcut('search', () => input.current?.focus(), useIsInView());

  return (
    <Input
      ref={input}
      autoFocus={autoFocus}
      hideLabel
      label={t('Search entries')}
      placeholder={t('Search names, notes or amounts')}
      inputMode="search"
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={LIMITS.shortText}
      style={useIsWide() && DENSE}
      value={typed ?? value}
      onChangeText={setTyped}
      onBlur={() => {
        search(typed);
        setTyped(null);
      }}
    />
  );
}
