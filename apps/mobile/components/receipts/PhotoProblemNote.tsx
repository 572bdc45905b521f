import { Linking } from 'react-native';
import { Banner, Button, Failure } from '@/components/ui';
import type { PhotoProblem } from '@/hooks/photos';

/** A browser grants both permissions, so only phones reach the settings button. */
export function PhotoProblemNote({ problem }: { problem: PhotoProblem | null }) {
  if (!problem || 'message' in problem) return <Failure message={problem?.message ?? null} />;
  const what = problem.denied === 'camera' ? 'the camera' : 'your photos';
  return (
    <Banner
      tone="warning"
      icon="lock"
      message={`Fundbook is not allowed to use ${what}. You can allow it in the system settings.`}
    >
      <Button kind="secondary" label="Open settings" onPress={() => Linking.openSettings()} />
    </Banner>
  );
}
