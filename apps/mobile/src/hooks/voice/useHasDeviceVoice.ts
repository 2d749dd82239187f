import { useQuery } from '@tanstack/react-query';
import type { Language } from '@/i18n/languages';
import { useAppContext } from '../app/useAppContext';

/** Returns `undefined` until the phone has answered. */
export function useHasDeviceVoice(language: Language): boolean | undefined {
  const { speechSynthesizer } = useAppContext();
  const { data } = useQuery({
    queryKey: ['deviceVoice', language],
    queryFn: async () => (await speechSynthesizer.findVoiceId(language)) !== null,
    networkMode: 'always',
  });
  return data;
}
