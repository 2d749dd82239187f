import '../../global.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import type { Services } from '@/application/context';
import { AppLauncher } from './AppLauncher';
import { InterfaceProvider } from './InterfaceProvider';

type AppProps = { services: Services };

export function App({ services }: AppProps) {
  const [queryClient] = useState(() => new QueryClient());
  return (
    <QueryClientProvider client={queryClient}>
      <InterfaceProvider>
        <StatusBar style="auto" />
        <AppLauncher services={services} />
      </InterfaceProvider>
    </QueryClientProvider>
  );
}
