import { StyleSheet, View } from 'react-native';
import { useIsShielded } from '@/context/tap-shield';

/** Lies unseen over the whole app for a moment after `absorbSecondTap`. */
export function TapShield() {
  return useIsShielded() && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
