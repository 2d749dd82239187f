import { getAvailableVoicesAsync, speak, type Voice } from 'expo-speech';
import type { Language } from '@/i18n/languages';
import { createSpeechSynthesizer } from '../speechSynthesizer';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn() }));

const listVoices = jest.mocked(getAvailableVoicesAsync);
const synthesizer = createSpeechSynthesizer();

function findVoiceId(language: Language, ...voices: [string, string, string?][]) {
  listVoices.mockResolvedValue(
    voices.map(
      ([identifier, tag, quality = 'Default']) =>
        ({ identifier, name: identifier, language: tag, quality }) as Voice,
    ),
  );
  return synthesizer.findVoiceId(language);
}

it('keeps the two Portuguese accents apart', async () => {
  expect(await findVoiceId('pt-PT', ['luciana', 'pt-BR'], ['generic', 'pt'])).toBeNull();
  expect(await findVoiceId('pt-BR', ['joana', 'pt-PT'], ['luciana', 'pt-BR'])).toBe('luciana');
});

it('accepts any region of the other languages', async () => {
  expect(await findVoiceId('nl', ['anna', 'de-DE'], ['ellen', 'nl-BE'])).toBe('ellen');
});

it('prefers the accent of the clips, then an enhanced voice', async () => {
  const voiceId = await findVoiceId(
    'es',
    ['paulina', 'es-MX', 'Enhanced'],
    ['jorge', 'es-ES'],
    ['monica', 'es-ES', 'Enhanced'],
  );
  expect(voiceId).toBe('monica');
});

it('never selects a network voice', async () => {
  expect(await findVoiceId('ja', ['ja-jp-x-jab-network', 'ja-JP'])).toBeNull();
});

it('prefers a voice that Android marks as local', async () => {
  const voiceId = await findVoiceId(
    'de',
    ['de-DE-language', 'de-DE'],
    ['de-de-x-deb-local', 'de-DE'],
  );
  expect(voiceId).toBe('de-de-x-deb-local');
});

it('prefers any natural voice to an Apple novelty voice', async () => {
  const voiceId = await findVoiceId(
    'en',
    ['com.apple.speech.synthesis.voice.Bells', 'en-US'],
    ['com.apple.eloquence.en-US.Eddy', 'en-US'],
    ['com.apple.voice.compact.en-GB.Daniel', 'en-GB'],
  );
  expect(voiceId).toBe('com.apple.voice.compact.en-GB.Daniel');
});

it('finds no voice when the engine rejects', async () => {
  listVoices.mockRejectedValue(new Error('Unable to get voices'));
  expect(await synthesizer.findVoiceId('en')).toBeNull();
});

it('finds no voice when the engine never starts', async () => {
  jest.useFakeTimers();
  listVoices.mockReturnValue(new Promise(() => undefined));
  const voiceId = synthesizer.findVoiceId('en');
  await jest.runAllTimersAsync();
  expect(await voiceId).toBeNull();
  jest.useRealTimers();
});

it('passes the language without its region, together with the voice', () => {
  synthesizer.speakText(
    { language: 'pt-BR', voiceId: 'luciana', text: 'Vai', volume: 1 },
    jest.fn(),
  );
  expect(speak).toHaveBeenCalledWith(
    'Vai',
    expect.objectContaining({ language: 'pt', voice: 'luciana' }),
  );
});
