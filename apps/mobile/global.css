@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';
@import '../../packages/ui/src/theme/theme.css';

@source '../../packages/ui/src';
