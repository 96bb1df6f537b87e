import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette } from '@/constants/theme';

/** Clears the status bar. The bottom inset belongs to the scroll view, list or footer inside. */
export function Screen({ style, ...viewProps }: ViewProps) {
  const { top, left, right } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return <View style={[styles.screen, insetStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
});
