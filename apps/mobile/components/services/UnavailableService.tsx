import { t } from '@fundbook/shared';
import { router } from 'expo-router';
import { Button, Empty } from '@/components/ui';

export function UnavailableService({
  message = t('This service is no longer listed.'),
}: {
  message?: string;
}) {
  return (
    <Empty icon="briefcase" message={message}>
      <Button label={t('Browse services')} onPress={() => router.dismissTo('/services')} />
    </Empty>
  );
}
