import { t } from '@fundbook/shared';
import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';
import { Button, Empty } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/screen/theme';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <View
      role="main"
      style={{ flex: 1, justifyContent: 'center', padding: SPACE.wide, backgroundColor: useColors().page }}
    >
      <Empty icon="exclamation-triangle" message={t('Something went wrong. What you saved is safe.')}>
        <Button label={t('Try again')} onPress={retry} />
      </Empty>
    </View>
  );
}
