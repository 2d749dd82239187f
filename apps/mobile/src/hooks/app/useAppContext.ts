import { createContext, use } from 'react';
import type { AppContext } from '@/application/context';

export const AppReactContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = use(AppReactContext);
  if (!context) throw new Error('useAppContext requires an AppReactContext ancestor');
  return context;
}
