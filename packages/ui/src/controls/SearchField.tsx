import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { useColor } from '../theme/colors';
import { useFontStyle } from '../theme/fonts';
import { useUiSettings } from '../theme/settings';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

type SearchFieldProps = { label: string; value: string; onChangeText: (value: string) => void };

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { labels } = useUiSettings();
  const fontStyle = useFontStyle(500);
  const placeholderColor = useColor('muted');
  return (
    <View className="flex-row items-center gap-2.5 rounded-input border border-border bg-surface pr-1 pl-4">
      <Icon icon={Search} color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={placeholderColor}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-12 min-w-0 flex-1 text-[15px] text-foreground outline-0"
        style={fontStyle}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={labels.clear}
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
