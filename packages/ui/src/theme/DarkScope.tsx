import type { ReactNode } from 'react';
import { ScopedTheme } from 'uniwind';

type DarkScopeProps = { children: ReactNode };

/** Renders `children` in the dark theme, whatever the system's theme is. */
export function DarkScope({ children }: DarkScopeProps) {
  return <ScopedTheme theme="dark">{children}</ScopedTheme>;
}
