import { useCSSVariable, useUniwind } from 'uniwind';

/** The colours of palette.css, for props that take no class name. */
export type ColorToken =
  | 'background'
  | 'foreground'
  | 'surface'
  | 'inset'
  | 'inverse'
  | 'muted'
  | 'outline'
  | 'separator'
  | 'accent'
  | 'accent-fill'
  | 'accent-text'
  | 'accent-tint'
  | 'on-accent'
  | 'highlight'
  | 'rest'
  | 'danger';

export function useColor(token: ColorToken): string {
  return useCSSVariable(`--palette-${token}`) as string;
}

/** The theme of the nearest `DarkScope`, or else the system's. */
export function useThemeName(): 'light' | 'dark' {
  return useUniwind().theme === 'dark' ? 'dark' : 'light';
}
