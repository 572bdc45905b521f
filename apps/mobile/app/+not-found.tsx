import { t } from '@fundbook/shared';
import { router } from 'expo-router';
import { Button, Empty, Screen } from '@/components/ui';

export default function NotFound() {
  return (
    <Screen title={t('Not found')} kind="alone">
      <Empty icon="map-signs" message={t('There is nothing at this address.')}>
        <Button label={t('Go to Dashboard')} onPress={() => router.replace('/')} />
      </Empty>
    </Screen>
  );
}
