import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { signIn } from '@/actions/signIn';
import type { Credentials } from '@/api/types';
import { Banner } from '@/components/core/Banner';
import { Button } from '@/components/core/Button';
import { ErrorText } from '@/components/core/ErrorText';
import { TextField } from '@/components/core/TextField';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useServices, useSessionState } from '@/hooks/useServices';
import { getPasswordError, getUsernameError } from '@/lib/credentialRules';

export function SignInForm() {
  const services = useServices();
  const session = useSessionState();
  const usernameRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const [credentials, setCredentials] = useState<Credentials>({
    usernameOrEmail: '',
    password: '',
  });
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const signInAction = useAction(() => signIn(services, credentials), { errorDisplay: 'inline' });
  const usernameError = getUsernameError(credentials.usernameOrEmail);
  const passwordError = getPasswordError(credentials.password);

  function updateCredentials(changes: Partial<Credentials>): void {
    // A password manager fills both fields before the next render.
    setCredentials((current) => ({ ...current, ...changes }));
    signInAction.clearError();
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (usernameError !== null) usernameRef.current?.focus();
    else if (passwordError !== null) passwordRef.current?.focus();
    else signInAction.run();
  }

  return (
    <View style={styles.form}>
      {session.status === 'signedOut' && session.hasExpired && (
        <Banner
          tone="highlight"
          icon="lock-clock"
          title="Your session has ended"
          body="Sign in again. Any unsent work is still on this phone."
        />
      )}
      <TextField
        ref={usernameRef}
        label="Email or username"
        icon="person"
        value={credentials.usernameOrEmail}
        onChangeText={(usernameOrEmail) => updateCredentials({ usernameOrEmail })}
        errorMessage={isSubmitted ? usernameError : null}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label="Password"
        icon="lock"
        value={credentials.password}
        onChangeText={(password) => updateCredentials({ password })}
        errorMessage={isSubmitted ? passwordError : null}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        secureTextEntry={!isPasswordVisible}
        returnKeyType="go"
        onSubmitEditing={submitForm}
        trailing={
          <Button
            label={isPasswordVisible ? 'Hide' : 'Show'}
            accessibilityLabel={isPasswordVisible ? 'Hide password' : 'Show password'}
            variant="plain"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {signInAction.errorMessage !== null && <ErrorText message={signInAction.errorMessage} />}
      <Button
        label="Sign in"
        size="large"
        isLoading={signInAction.isPending}
        onPress={submitForm}
        style={styles.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg },
  submit: { marginTop: space.md },
});
