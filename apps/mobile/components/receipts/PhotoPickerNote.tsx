import { t } from '@fundbook/shared';
import { Linking } from 'react-native';
import { Banner, Button, Failure } from '@/components/ui';
import type { usePhotoPicker } from '@/hooks/screen/photos';

/** A browser needs no permission, so only phones reach the settings button. */
export function PhotoPickerNote({
  picker: { problem, isShrinking },
}: {
  picker: ReturnType<typeof usePhotoPicker>;
}) {
  if (isShrinking) return <Banner icon="hourglass-half" message={t('Preparing the photo…')} />;
  if (problem !== 'denied') return <Failure message={problem?.message ?? null} />;
  return (
    <Banner
      tone="warning"
      icon="lock"
      message={t('Fundbook is not allowed to use the camera. You can allow it in the system settings.')}
    >
      <Button kind="secondary" label={t('Open settings')} onPress={() => Linking.openSettings()} />
    </Banner>
  );
}
