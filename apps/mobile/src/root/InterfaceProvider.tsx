import { UiProvider } from '@repless/ui';
import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LocaleContext, useDeviceLocale } from '@/hooks/app/useLocale';
import { setInterfaceLanguage } from '@/i18n/i18n';

type InterfaceProviderProps = { children: ReactNode };

/** Provides the device's language and formats, and the design system. */
export function InterfaceProvider({ children }: InterfaceProviderProps) {
  const locale = useDeviceLocale();
  const { language } = locale;
  // The first render needs the text already. Android can change the language without a restart.
  useState(() => setInterfaceLanguage(language));
  useLayoutEffect(() => setInterfaceLanguage(language), [language]);

  const { t } = useTranslation();
  const uiSettings = useMemo(
    () => ({
      labels: {
        back: t('common.back'),
        cancel: t('common.cancel'),
        clear: t('common.clear'),
        close: t('common.close'),
      },
      usesSystemFont: language === 'ja',
    }),
    [t, language],
  );

  return (
    <LocaleContext value={locale}>
      <UiProvider settings={uiSettings}>{children}</UiProvider>
    </LocaleContext>
  );
}
