import { View } from 'react-native';
import { Text } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/screen/theme';

/** The first letter of a name, on a tinted disc. */
export function Initial({ name }: { name: string }) {
  const [first = ''] = name;
  return (
    <View aria-hidden style={useStyles().disc}>
      <Text variant="name" tone="info" allowFontScaling={false}>
        {first.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.info.fill,
  },
}));
