import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/root/App';
import { readReleaseConfig } from '@/root/config';
import { createDeviceServices } from '@/root/deviceServices';
import { createHttpClient } from '@/data/api/httpClient';
import { createStoreBilling } from '@/services/billing/storeBilling';

void preventAutoHideAsync();

const config = readReleaseConfig();
const services = {
  ...createDeviceServices(),
  httpClient: createHttpClient(config.apiUrl),
  billing: createStoreBilling(config.productIds),
};
registerRootComponent(() => createElement(App, { services }));
