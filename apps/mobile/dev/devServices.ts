import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Services } from '@/application/context';
import { createHttpClient } from '@/data/api/httpClient';
import { createFakeBilling, type FakeBilling } from './billing.fake';

const API_PORT = 8000;
const SUBSCRIPTION_KEY = 'repless.fakeSubscription';

export type DevServices = Services & { billing: FakeBilling };

/** The dev server runs on the computer that serves the bundle, so a phone finds it unaided. */
function getApiUrl(): string {
  if (Platform.OS === 'web') {
    const apiPort = new URLSearchParams(location.search).get('apiPort') ?? API_PORT;
    return `http://${location.hostname}:${apiPort}`;
  }
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${API_PORT}`;
}

/** Each branch imports modules that throw on the other's platform. */
async function loadPlatformServices(): Promise<Omit<Services, 'httpClient' | 'billing'>> {
  if (Platform.OS === 'web')
    return (await import('./preview/previewServices')).createPreviewServices();
  await import('expo-sqlite/localStorage/install');
  return (await import('@/root/deviceServices')).createDeviceServices();
}

export async function createDevServices(): Promise<DevServices> {
  const platformServices = await loadPlatformServices();
  let client: ReturnType<Services['openDatabase']> | undefined;
  return {
    ...platformServices,
    // The app and the dev menu share one connection.
    openDatabase: () => (client ??= platformServices.openDatabase()),
    httpClient: createHttpClient(getApiUrl()),
    billing: createFakeBilling({
      isSubscribed: localStorage.getItem(SUBSCRIPTION_KEY) === 'true',
      onSubscriptionChange: isSubscribed =>
        localStorage.setItem(SUBSCRIPTION_KEY, String(isSubscribed)),
    }),
  };
}
