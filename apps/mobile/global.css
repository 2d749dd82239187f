@import 'tailwindcss';
@import 'uniwind';
/* The palette precedes HeroUI's: in the browser, Uniwind can scope only the first theme block. */
@import '../../packages/ui/src/theme/palette.css';
@import 'heroui-native/styles';
@import '../../packages/ui/src/theme/theme.css';
