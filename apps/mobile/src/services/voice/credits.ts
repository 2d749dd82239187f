import type { Language } from '@/i18n/languages';
import licenseNotices from './licenseNotices.json';

export type VoiceCredit = {
  languages: readonly Language[];
  attribution: string;
  licenseName: string;
  url: string;
  /** The full text, where the licence requires it to accompany the clips. */
  notice?: string;
};

/** Several licences require modifications to be marked. */
const MODIFICATIONS = 'Synthesised, trimmed and levelled for Repless.';

export const VOICE_CREDITS: readonly VoiceCredit[] = [
  {
    languages: ['en'],
    attribution: `SLT voice © 2003 Carnegie Mellon University; RHVoice. ${MODIFICATIONS}`,
    licenseName: 'CMU ARCTIC licence',
    url: 'http://festvox.org/cmu_arctic/',
    notice: licenseNotices.cmuArctic,
  },
  {
    languages: ['de', 'es', 'fr'],
    attribution: `SVOX Pico © 2008-2009 SVOX AG, © 2009 The Android Open Source Project. ${MODIFICATIONS}`,
    licenseName: 'Apache License 2.0',
    url: 'https://www.apache.org/licenses/LICENSE-2.0',
    notice: licenseNotices.apache,
  },
  {
    languages: ['ja'],
    attribution: `HTS Voice "Mei" © 2009-2013 Nagoya Institute of Technology, Department of Computer Science; MMDAgent Project Team. ${MODIFICATIONS}`,
    licenseName: 'CC BY 3.0',
    url: 'https://creativecommons.org/licenses/by/3.0/',
  },
  {
    languages: ['pt-BR'],
    attribution: `Letícia-F123 voice © 2018-2020 Olga Yakovleva, Fernando H. F. Botelho; RHVoice. ${MODIFICATIONS}`,
    licenseName: 'CC BY-SA 4.0',
    url: 'https://creativecommons.org/licenses/by-sa/4.0/',
  },
  {
    languages: ['ru'],
    attribution: `Russian voice for Festival © 2005 Nickolay V. Shmyrev. ${MODIFICATIONS}`,
    licenseName: 'BSD-style licence',
    url: 'https://sourceforge.net/projects/festlang.berlios',
    notice: licenseNotices.festvoxRu,
  },
  {
    languages: ['pt-PT', 'nl'],
    attribution: `eSpeak NG. ${MODIFICATIONS}`,
    licenseName: 'GPL-3.0-or-later (engine only)',
    url: 'https://github.com/espeak-ng/espeak-ng',
  },
];
