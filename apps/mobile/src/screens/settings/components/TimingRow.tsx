import { useNavigation } from '@react-navigation/native';
import { ListRow } from '@repless/ui';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { ProTag } from '@/components/pro/ProTag';
import { getTiming } from '@/domain/profile';
import { useProOperation } from '@/hooks/pro/useProOperation';
import { useProfile } from '@/hooks/profile/useProfile';

export function TimingRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runProOperation = useProOperation();
  const profile = useProfile();
  const { workSec, restSec } = getTiming(profile, profile.level);
  const label = t('timing.title');
  const description = t('timing.values', { work: workSec, rest: restSec });
  return (
    <ListRow
      icon={Timer}
      label={label}
      description={description}
      accessibilityLabel={
        profile.isPro ? undefined : `${label}, ${description}, ${t('common.pro')}`
      }
      trailing={!profile.isPro && <ProTag />}
      onPress={() => runProOperation(() => navigation.navigate('EditTiming'))}
    />
  );
}
