import { useEffect, useReducer, useState } from 'react';
import { App } from '@/root/App';
import { createDevControls, type DevControls } from './devControls';
import { DevMenu } from './DevMenu';
import { createDevServices, type DevServices } from './devServices';

/** The real app with the stand-ins handed in, and the dev menu above it. */
export function DevApp() {
  const [setup, setSetup] = useState<{ services: DevServices; controls: DevControls }>();
  const [launchCount, restartApp] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    void createDevServices().then(services => {
      globalThis.devControls = createDevControls(services, restartApp);
      setSetup({ services, controls: globalThis.devControls });
    });
  }, []);

  if (!setup) return null;
  return (
    <>
      <App key={launchCount} services={setup.services} />
      <DevMenu controls={setup.controls} />
    </>
  );
}
