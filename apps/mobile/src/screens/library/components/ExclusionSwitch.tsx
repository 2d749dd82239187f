import { ListGroup } from '@repless/ui';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { excludeExercise, includeExercise } from '@/application/preferences/preferences';
import { PoolSwitchRow } from '@/components/preferences/PoolSwitchRow';
import { useOperation } from '@/hooks/app/useOperation';
import { usePoolFilter } from '@/hooks/preferences/usePoolFilter';

type ExclusionSwitchProps = { exerciseId: string };

export function ExclusionSwitch({ exerciseId }: ExclusionSwitchProps) {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const { excludedIds } = usePoolFilter();
  const [isRefused, setIsRefused] = useState(false);

  function changeExclusion(isExcluded: boolean): void {
    runOperation(context => {
      if (isExcluded) setIsRefused(excludeExercise(context, exerciseId) === 'poolTooSmall');
      else includeExercise(context, exerciseId);
    });
  }

  return (
    <ListGroup>
      <PoolSwitchRow
        icon={EyeOff}
        label={t('exclusions.switch')}
        isOn={excludedIds.has(exerciseId)}
        isRefused={isRefused}
        onChange={changeExclusion}
      />
    </ListGroup>
  );
}
