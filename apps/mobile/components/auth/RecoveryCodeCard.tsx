import { setStringAsync } from 'expo-clipboard';
import { Banner, Button, FitText, Text, Tile } from '@/components/ui';
import { toast } from '@/context/toasts';
import { useAction } from '@/hooks/screen/actions';

export function RecoveryCodeCard({ code }: { code: string }) {
  const copy = useAction(async () =>
    toast((await setStringAsync(code)) ? 'Code copied' : 'Could not copy. Write the code down.'),
  );
  return (
    <>
      <Text tone="secondary">
        If you forget your password, this code is the only way back into your account.
      </Text>
      <Tile hero label="Recovery code">
        <FitText variant="figure" selectable>
          {code}
        </FitText>
      </Tile>
      <Button kind="secondary" icon="copy" label="Copy code" onPress={copy.run} />
      <Banner
        tone="warning"
        icon="key"
        message="It is shown only now. Keep it somewhere safe, away from this device."
      />
    </>
  );
}
