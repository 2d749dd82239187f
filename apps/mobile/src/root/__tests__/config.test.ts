import { readReleaseConfig } from '../config';

describe('readReleaseConfig', () => {
  it('accepts an HTTPS address', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
    expect(readReleaseConfig().apiUrl).toBe('https://api.example.com');
  });

  it.each(['http://api.example.com', ''])(
    'rejects the address "%s" and names the variable',
    apiUrl => {
      process.env.EXPO_PUBLIC_API_URL = apiUrl;
      expect(readReleaseConfig).toThrow('EXPO_PUBLIC_API_URL');
    },
  );
});
