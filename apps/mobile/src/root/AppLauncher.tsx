import { FONT_ASSETS } from '@repless/ui';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { Services } from '@/application/context';
import { launchApp } from '@/application/launch';
import { AppReactContext } from '@/hooks/app/useAppContext';
import { LOCAL_QUERY_KEY } from '@/hooks/app/useLocalQuery';
import { RootNavigator } from '@/navigation/RootNavigator';
import { DatabaseFailureScreen } from '@/screens/failure/DatabaseFailureScreen';
import { RenderFailureScreen } from '@/screens/failure/RenderFailureScreen';
import { BackgroundTasks } from './BackgroundTasks';

type AppLauncherProps = { services: Services };

/** Keeps the splash screen up until the fonts and the database are ready. */
export function AppLauncher({ services }: AppLauncherProps) {
  const queryClient = useQueryClient();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const launch = useQuery({
    queryKey: ['launch'],
    queryFn: () =>
      launchApp(
        services,
        () => void queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] }),
      ),
    networkMode: 'always',
    staleTime: 'static',
    structuralSharing: false,
    retry: false,
  });

  const isReady = (areFontsLoaded || fontError !== null) && launch.isFetched;
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (!launch.data)
    return (
      <DatabaseFailureScreen isRetrying={launch.isFetching} onRetry={() => void launch.refetch()} />
    );
  return (
    <AppReactContext value={launch.data}>
      <ErrorBoundary FallbackComponent={RenderFailureScreen}>
        <BackgroundTasks />
        <RootNavigator />
      </ErrorBoundary>
    </AppReactContext>
  );
}
