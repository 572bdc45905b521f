import { hasCode } from '@fundbook/api-client';
import { msg, serverRoutes, t } from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button, Failure, FormInput, Sheet } from '@/components/ui';
import { authApi, chooseServer } from '@/context/session';
import { useSubmit } from '@/hooks/screen/actions';

const ADDRESS = /^(https?:\/\/)?([^\s/@?#]+)([/?#]\S*)?$/i;

/** People paste any page of their server, with or without its scheme. */
const serverForm = z.object({
  address: z
    .string()
    .trim()
    .regex(ADDRESS, { error: msg('Enter an address such as funds.example.org') })
    .transform((typed) =>
      typed.replace(ADDRESS, (_all, scheme = 'https://', host) => scheme + host).toLowerCase(),
    ),
});

/** Names the address that was tried, since its scheme may have been filled in. */
function noAnswerFrom(address: string): string {
  const needsHttps = !__DEV__ && address.startsWith('http://');
  return needsHttps
    ? t('No Fundbook server answered at {address}. The app needs an address that starts with https://.', {
        address,
      })
    : t('No Fundbook server answered at {address}. Check the address and your connection.', { address });
}

interface ServerSheetProps {
  origin: string;
  isFromInvite: boolean;
  onClose(): void;
}

export function ServerSheet({ origin, isFromInvite, onClose }: ServerSheetProps) {
  const form = useForm({ resolver: zodResolver(serverForm), defaultValues: { address: origin } });
  const { submit, isBusy, failure } = useSubmit(form, async ({ address }) => {
    await authApi(address)
      .call(serverRoutes.health, {})
      .catch((error: unknown) => {
        throw hasCode(error, 'unreachable') ? new Error(noAnswerFrom(address)) : error;
      });
    await chooseServer(address);
    onClose();
  });
  return (
    <Sheet title={t('Your server')} onClose={onClose}>
      <FormInput
        control={form.control}
        name="address"
        label={t('Server address')}
        hint={
          isFromInvite
            ? t(
                'Your invite is for this server. It needs an account of its own, so use it only if you trust the sender.',
              )
            : t('Whoever runs your Fundbook server can tell you.')
        }
        placeholder="funds.example.org"
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
      <Failure message={failure} />
      <Button label={t('Use this server')} busy={isBusy} onPress={submit} />
    </Sheet>
  );
}
