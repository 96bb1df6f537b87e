import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/core/Screen';
import { Text } from '@/components/core/Text';
import { gradientStops, space } from '@/constants/theme';

import { SignInForm } from './SignInForm';

// Room under the password's caret for the rest of the field, an error and the Sign in button.
const KEYBOARD_OFFSET_DP = 160;

export function SignInScreen() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <LinearGradient colors={gradientStops.signIn} style={styles.gradient} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET_DP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.screen }]}
      >
        <View style={styles.topSpacer} />
        <View style={styles.brand}>
          <Image source={require('../../../assets/logo.png')} alt="" style={styles.logo} />
          <Text role="heading" variant="display">
            Curbline
          </Text>
          <Text color="textSecondary" align="center">
            Sign in with your back-office account
          </Text>
        </View>
        <SignInForm />
        <View style={styles.bottomSpacer} />
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '42%' },
  content: { flexGrow: 1, padding: space.screen },
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 2 },
  brand: { alignItems: 'center', gap: space.sm, marginBottom: space.xxl },
  logo: { width: 88, height: 88, marginBottom: space.lg },
});
