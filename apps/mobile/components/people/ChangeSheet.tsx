import type { FundbookApi } from '@fundbook/api-client';
import { useState, type ReactNode } from 'react';
import type { Payer } from '@/components/dues/GridRow';
import { Button, Failure, OfflineNote, Sheet, type ButtonProps } from '@/components/ui';
import { useFundChange } from '@/hooks/data/funds';
import { useAction } from '@/hooks/screen/actions';
import { messageOf } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';

export interface PersonSheetProps extends Payer {
  fund: ShownFund;
  onClose(): void;
}

interface ChangeSheetProps extends Pick<PersonSheetProps, 'fund' | 'onClose'> {
  title: string;
  button: Pick<ButtonProps, 'label' | 'kind' | 'disabled'>;
  send(api: FundbookApi): Promise<unknown>;
  onDone?(): void;
  children: ReactNode;
}

/** A sheet that makes one change to a person, and stays as it is if that is refused. */
export function ChangeSheet({ fund, title, button, send, onDone, onClose, children }: ChangeSheetProps) {
  const changeFund = useFundChange();
  const [failure, setFailure] = useState<string | null>(null);
  const { run, isBusy } = useAction(
    async () => {
      setFailure(null);
      await changeFund(fund.id, send);
      onClose();
      onDone?.();
    },
    (error) => setFailure(messageOf(error)),
  );
  return (
    <Sheet {...{ title, onClose }}>
      <OfflineNote />
      {children}
      <Failure message={failure} />
      <Button {...button} needsServer busy={isBusy} onPress={run} />
    </Sheet>
  );
}
