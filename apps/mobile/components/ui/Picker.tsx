import { searchable, t } from '@fundbook/shared';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import type { Option } from './Choices';
import { Input, SelectField, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SEARCH_FROM = 12;
/** A fund can have thousands of beneficiaries. The search finds the rest. */
const MOST_SHOWN = 200;

interface PickerProps<T> {
  /** `keywords` are searched but not shown. An option comes first when one of its `names` is typed whole. */
  options: (Option<T> & { keywords?: string; names?: string[] })[];
  value: T;
  onChange(value: T): void;
}

/** A sheet of options that closes on a choice. A long list gets a search box. */
export function PickerSheet<T>({
  title,
  options,
  value,
  onChange,
  onClose,
  children,
}: PickerProps<T> & { title: string; onClose(): void; children?: ReactNode }) {
  const [typed, setTyped] = useState('');
  const query = searchable(typed);
  const matches = options.filter(({ label, detail = '', keywords = '' }) =>
    searchable(`${label} ${detail} ${keywords}`).includes(query),
  );
  const rankOf = ({ names = [] }: { names?: string[] }) =>
    query && names.map(searchable).includes(query) ? 0 : 1;
  matches.sort((a, b) => rankOf(a) - rankOf(b));
  const search = options.length >= SEARCH_FROM && (
    <Input
      label={t('Search')}
      hideLabel
      placeholder={t('Search')}
      autoCorrect={false}
      value={typed}
      onChangeText={setTyped}
    />
  );
  return (
    <Sheet flush title={title} top={search} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {matches.slice(0, MOST_SHOWN).map((option) => (
          <Row
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            detail={option.detail}
            start={option.icon && <Icon name={option.icon} />}
            end={option.value === value && <Icon name="check" />}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <Text tone="muted" centred style={{ padding: SPACE.wide }}>
          {t('Nothing matches. Try other words.')}
        </Text>
      )}
      {matches.length > MOST_SHOWN && (
        <Text tone="muted" centred style={{ padding: SPACE.gutter }}>
          {t('Search to find the rest.')}
        </Text>
      )}
      {children && <View style={{ paddingHorizontal: SPACE.gutter }}>{children}</View>}
    </Sheet>
  );
}

export function PickerField<T>({
  options,
  value,
  onChange,
  ...field
}: PickerProps<T> & FieldProps & { disabled?: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <SelectField {...field} value={chosen?.label ?? t('Choose')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet title={field.label} {...{ options, value, onChange }} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
