import { DARK_THEME, LIGHT_THEME } from '@repless/figure';

export const FIGURE_THEMES = { light: LIGHT_THEME, dark: DARK_THEME };

export type FigureThemeName = keyof typeof FIGURE_THEMES;
