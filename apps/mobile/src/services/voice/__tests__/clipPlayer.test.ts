import { createAudioPlayer } from 'expo-audio';
import { createClipPlayer } from '../clipPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

const onEnd = jest.fn();
beforeEach(() => jest.clearAllMocks());

it('reports a clip that is not bundled without creating a player', () => {
  createClipPlayer().playClip({ language: 'en', key: 'name_unknown', volume: 1 }, onEnd);
  expect(onEnd.mock.calls).toEqual([['failed']]);
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

it('reports a failure when the native player throws', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(createAudioPlayer).mockImplementation(() => {
    throw new Error('Cannot create the player');
  });
  createClipPlayer().playClip({ language: 'en', key: 'go', volume: 1 }, onEnd);
  expect(onEnd.mock.calls).toEqual([['failed']]);
  expect(warn).toHaveBeenCalledTimes(1);
});
