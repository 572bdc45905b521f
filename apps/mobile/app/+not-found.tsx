import { router } from 'expo-router';
import { Button, Empty, Screen } from '@/components/ui';

export default function NotFound() {
  return (
    <Screen title="Not found" kind="alone">
      <Empty icon="map-signs" message="There is nothing at this address.">
        <Button label="Go to Dashboard" onPress={() => router.replace('/')} />
      </Empty>
    </Screen>
  );
}
