import type { Language } from '@/i18n/languages';
import { loadClipAssets as de } from './generated/de/clips';
import { loadClipAssets as en } from './generated/en/clips';
import { loadClipAssets as es } from './generated/es/clips';
import { loadClipAssets as fr } from './generated/fr/clips';
import { loadClipAssets as ja } from './generated/ja/clips';
import { loadClipAssets as nl } from './generated/nl/clips';
import { loadClipAssets as ptBR } from './generated/pt-BR/clips';
import { loadClipAssets as ptPT } from './generated/pt-PT/clips';
import { loadClipAssets as ru } from './generated/ru/clips';

const ASSET_LOADERS = { en, de, ja, es, 'pt-PT': ptPT, fr, 'pt-BR': ptBR, nl, ru };

const loadedAssets: Partial<Record<Language, Record<string, number | undefined>>> = {};

/** Returns the Metro asset of a clip, or `undefined` when none is bundled. */
export function getClipAsset(language: Language, key: string): number | undefined {
  loadedAssets[language] ??= ASSET_LOADERS[language]();
  return loadedAssets[language][key];
}
