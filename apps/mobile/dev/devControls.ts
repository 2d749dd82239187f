import { prepareDatabase } from '@/data/local/database';
import type { FakeBilling } from './billing.fake';
import type { DevServices } from './devServices';
import { loadSampleHistory, type SampleHistoryName } from './sampleHistories';

/** What the dev menu can do. The browser tests call the same functions through `devControls`. */
export type DevControls = {
  billing: FakeBilling;
  /** Replaces all local data and restarts the app. */
  loadHistory: (name: SampleHistoryName) => Promise<void>;
  /** Makes every write fail, as on a full disk. */
  setReadOnly: (isReadOnly: boolean) => Promise<void>;
};

declare global {
  var devControls: DevControls;
}

export function createDevControls(services: DevServices, restartApp: () => void): DevControls {
  return {
    billing: services.billing,
    loadHistory: async name => {
      const database = await prepareDatabase(await services.openDatabase());
      await services.tokenStorage.deleteToken();
      loadSampleHistory(database, name, services.randomSource.createId);
      restartApp();
    },
    setReadOnly: async isReadOnly => {
      const client = await services.openDatabase();
      client.prepareSync(`PRAGMA query_only = ${isReadOnly}`).executeSync([]);
    },
  };
}
