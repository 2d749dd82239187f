import { Notice, SwitchRow } from '@repless/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

type PoolSwitchRowProps = ComponentProps<typeof SwitchRow> & { isRefused: boolean };

/** A switch that removes exercises from the pool, with the reason below it when it is refused. */
export function PoolSwitchRow({ isRefused, ...switchProps }: PoolSwitchRowProps) {
  const { t } = useTranslation();
  return (
    <>
      <SwitchRow {...switchProps} />
      {isRefused && (
        <View className="px-3 pb-3">
          <Notice icon={CircleAlert} message={t('preferences.refused')} isError />
        </View>
      )}
    </>
  );
}
