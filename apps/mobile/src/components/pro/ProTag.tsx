import { Tag } from '@repless/ui';
import { useTranslation } from 'react-i18next';

export function ProTag() {
  const { t } = useTranslation();
  return <Tag variant="accent" label={t('common.pro')} />;
}
