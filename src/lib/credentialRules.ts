export function getUsernameError(usernameOrEmail: string): string | null {
  return usernameOrEmail.trim() === '' ? 'Enter your email or username' : null;
}

/** Spaces are valid password characters, so `password` is not trimmed. */
export function getPasswordError(password: string): string | null {
  return password === '' ? 'Enter your password' : null;
}
