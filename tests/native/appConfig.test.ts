import buildAppConfig from '../../app.config';

/** Jest gives each test file its own copy of `process.env`. */
function buildConfigWithEnv(env) {
  Object.assign(process.env, env);
  return buildAppConfig({ config: { name: 'Curbline' } });
}

test.each([undefined, '', 'https://', 'curbline.example.com', 'http://curbline.example.com'])(
  'a release build rejects the API URL %p',
  (apiUrl) => {
    expect(() =>
      buildConfigWithEnv({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl }),
    ).toThrow('A release build requires an https URL in EXPO_PUBLIC_API_URL');
  },
);

test('a release build accepts an https API URL', () => {
  const env = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://curbline.example.com' };

  expect(buildConfigWithEnv(env).name).toBe('Curbline');
});

test('a development build accepts an http API URL', () => {
  const env = { NODE_ENV: 'development', EXPO_PUBLIC_API_URL: 'http://localhost:8000' };

  expect(buildConfigWithEnv(env).name).toBe('Curbline');
});
