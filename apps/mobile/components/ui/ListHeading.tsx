import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { SectionLabel } from './Row';

/** A section's label between the rows of a list. */
export function ListHeading({ children }: { children: string }) {
  return (
    <View style={styles.heading}>
      <SectionLabel>{children}</SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { padding: SPACE.gutter, paddingBottom: SPACE.tiles } });
