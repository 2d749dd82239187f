import { Icon, Text } from '@repless/ui';
import Globe from 'lucide-react-native/icons/globe';
import { View } from 'react-native';
import { getFlagEmoji } from '@/domain/account/flag';

type CountryFlagProps = { countryCode: string | null };

/** A decorative flag, or a globe without `countryCode`. The row around it names the country. */
export function CountryFlag({ countryCode }: CountryFlagProps) {
  return (
    <View aria-hidden className="h-7 min-w-7 items-center justify-center">
      {countryCode === null ? (
        <Icon icon={Globe} color="muted" />
      ) : (
        <Text variant="title" allowFontScaling={false}>
          {getFlagEmoji(countryCode)}
        </Text>
      )}
    </View>
  );
}
