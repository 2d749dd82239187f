import type { Language } from '@/i18n/languages';
import { loadClipAsset as de } from './generated/de/clips';
import { loadClipAsset as en } from './generated/en/clips';
import { loadClipAsset as es } from './generated/es/clips';
import { loadClipAsset as fr } from './generated/fr/clips';
import { loadClipAsset as ja } from './generated/ja/clips';
import { loadClipAsset as nl } from './generated/nl/clips';
import { loadClipAsset as ptBR } from './generated/pt-BR/clips';
import { loadClipAsset as ptPT } from './generated/pt-PT/clips';
import { loadClipAsset as ru } from './generated/ru/clips';

const ASSET_LOADERS = { en, de, ja, es, 'pt-PT': ptPT, fr, 'pt-BR': ptBR, nl, ru };

/** Returns the Metro asset of a clip, or `undefined` when none is bundled. */
export function getClipAsset(language: Language, key: string): number | undefined {
  return ASSET_LOADERS[language](key);
}
