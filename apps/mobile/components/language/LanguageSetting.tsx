import { DIGIT_STYLES, LANGUAGE_NAMES, isolated, labels, msg, t, type Digits } from '@fundbook/shared';
import { useState } from 'react';
import { Button, Chips, Failure, Field, Icon, IconTile, Row, Segments, Sheet } from '@/components/ui';
import { chooseLanguage, useLanguage } from '@/context/language';
import { dotted, messageOf } from '@/lib/i18n/format';
import type { LanguageChoice } from '@/lib/i18n/locale';

const DIGIT_NAMES = labels<Digits>({ latn: msg('Western|digits'), arab: msg('Arabic-Indic|digits') });
const DIGIT_SAMPLES: Record<Digits, string> = { latn: '123', arab: '١٢٣' };

function LanguageSheet({ onClose }: { onClose(): void }) {
  const { choice, language } = useLanguage();
  const [failure, setFailure] = useState<string | null>(null);
  const choose = (change: LanguageChoice) =>
    chooseLanguage({ ...choice, ...change }).then(onClose, (error) => setFailure(messageOf(error)));
  const languages = [...LANGUAGE_NAMES].map(([value, label]) => ({ value, label }));
  return (
    <Sheet title={t('Language and digits')} onClose={onClose}>
      <Field label={t('Language')}>
        <Chips
          label={t('Language')}
          options={[{ value: undefined, label: t('Same as device') }, ...languages]}
          value={choice.code}
          onChange={(code) => choose({ code })}
        />
      </Field>
      <Field label={t('Digits')}>
        <Segments
          label={t('Digits')}
          options={DIGIT_STYLES.map((value) => ({
            value,
            label: `${DIGIT_NAMES[value]} ${isolated(DIGIT_SAMPLES[value])}`,
          }))}
          value={language.digits}
          onChange={(digits) => choose({ digits })}
        />
      </Field>
      <Failure message={failure} />
    </Sheet>
  );
}

/** For Settings. */
export function LanguageRow() {
  const { code, digits } = useLanguage(({ language }) => language);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={t('Language and digits')}
        detail={dotted(LANGUAGE_NAMES.get(code), DIGIT_SAMPLES[digits])}
        start={<IconTile icon="globe" />}
        end={<Icon name="angle-right" size={18} tone="muted" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** For Sign-in. It names each language in itself, so that someone who cannot read this one still finds theirs. */
export function LanguageLink() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        kind="link"
        icon="globe"
        label={dotted(...LANGUAGE_NAMES.values())}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
