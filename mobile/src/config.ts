import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 4000;

/** Returns EXPO_PUBLIC_API_URL or, when the bundle is served by Metro, the API on Metro's host. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/$/, '');

  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!metroHost) throw new Error('EXPO_PUBLIC_API_URL must be set when building a release');
  return `http://${metroHost}:${DEVELOPMENT_API_PORT}`;
}
