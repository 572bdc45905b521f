import { router } from 'expo-router';
import { Button, Empty } from '@/components/ui';

export function UnavailableService({ message = 'This service is no longer listed.' }: { message?: string }) {
  return (
    <Empty icon="briefcase" message={message}>
      <Button label="Browse services" onPress={() => router.dismissTo('/services')} />
    </Empty>
  );
}
