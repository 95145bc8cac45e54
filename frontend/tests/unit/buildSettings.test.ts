/** How a build determines the URL of the API. */
import createExpoConfig from '../../app.config';
import { readBuildSettings } from '../../src/device/expo/buildSettings';

jest.mock('expo-constants', () => ({
  expoConfig: { hostUri: '192.0.2.10:8081', extra: { apiPort: '4100' } },
}));

afterEach(() => {
  Object.assign(process.env, { NODE_ENV: 'test', EXPO_PUBLIC_API_URL: '' });
});

it('uses the host that served the bundle when EXPO_PUBLIC_API_URL is empty', () => {
  process.env.EXPO_PUBLIC_API_URL = '';

  expect(readBuildSettings().apiUrl).toBe('http://192.0.2.10:4100');
});

it('removes the trailing slash of EXPO_PUBLIC_API_URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

  expect(readBuildSettings().apiUrl).toBe('https://api.example.com');
});

it.each(['', 'api.example.com', 'http://api.example.com'])(
  'fails a release build when EXPO_PUBLIC_API_URL is "%s"',
  (apiUrl) => {
    Object.assign(process.env, { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });

    expect(createExpoConfig).toThrow('EXPO_PUBLIC_API_URL');
  },
);
