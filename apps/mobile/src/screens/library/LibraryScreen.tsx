import { NavigationHeader, Screen } from '@repless/ui';
import { useTranslation } from 'react-i18next';
import { ExerciseBrowser } from '@/components/library/ExerciseBrowser';
import type { RootScreenProps } from '@/types/navigation';
import { LibraryRow } from './components/LibraryRow';

export function LibraryScreen({ navigation }: RootScreenProps<'Library'>) {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t('library.title')} onBack={() => navigation.goBack()} />}
    >
      <ExerciseBrowser renderRow={exercise => <LibraryRow exercise={exercise} />} />
    </Screen>
  );
}
