import { hasCode } from '@fundbook/api-client';
import { accountRoutes, leftToRight, t } from '@fundbook/shared';
import { setStringAsync } from 'expo-clipboard';
import { Banner, Button, FitText, Screen, Text, Tile, type ScreenProps } from '@/components/ui';
import { toast } from '@/context/toasts';
import { useAccountChange } from '@/hooks/data/account';
import { useAction } from '@/hooks/screen/actions';
import { messageOf } from '@/lib/i18n/format';

interface RecoveryCodeProps {
  screen: ScreenProps;
  code: string;
  onDone(): void;
}

/** Shows a new code, and tells the server when it has been saved. */
export function RecoveryCode({ screen, code, onDone }: RecoveryCodeProps) {
  const changeAccount = useAccountChange();
  const confirm = useAction(
    async () => {
      await changeAccount(({ call }) =>
        call(accountRoutes.confirmRecoveryCode, { body: { recoveryCode: code } }),
      );
      onDone();
    },
    (error) => {
      toast(messageOf(error));
      if (hasCode(error, 'invalid')) onDone();
    },
  );
  const copy = useAction(async () =>
    toast((await setStringAsync(code)) ? t('Code copied') : t('Could not copy. Write the code down.')),
  );
  return (
    <Screen
      {...screen}
      footer={<Button label={t('I have saved it')} busy={confirm.isBusy} onPress={confirm.run} />}
    >
      <Text tone="secondary">
        {t('If you forget your password, this code is the only way back into your account.')}
      </Text>
      <Tile hero label={t('Recovery code')}>
        <FitText variant="figure" selectable>
          {leftToRight(code)}
        </FitText>
      </Tile>
      <Button kind="secondary" icon="copy" label={t('Copy code')} onPress={copy.run} />
      <Banner
        tone="warning"
        icon="key"
        message={t('It is shown only now. Keep it somewhere safe, away from this device.')}
      />
    </Screen>
  );
}
