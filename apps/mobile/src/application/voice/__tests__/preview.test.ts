import {
  getHeardLabels,
  isSoundPlaying,
  phone,
  resetPhone,
} from '../../../../testing/simulatedPhone';
import { previewCue, stopPreview } from '../preview';
import { SETTINGS, advanceTime, createServices } from './coachHarness';

beforeEach(() => {
  jest.useFakeTimers();
  resetPhone('ios');
});

it('plays one line without ducking and then releases the player', async () => {
  const preview = previewCue(createServices(), SETTINGS, 'preview');
  await advanceTime(4000);
  await preview;
  expect(phone.sounds).toMatchObject([{ label: 'preview', isComplete: true }]);
  expect([phone.duckCount, phone.players.size, jest.getTimerCount()]).toEqual([0, 0, 0]);
});

it('replaces a running preview', async () => {
  const services = createServices();
  const firstPreview = previewCue(services, SETTINGS, 'preview');
  await advanceTime(500);
  void previewCue(services, { ...SETTINGS, voiceSource: 'device' }, 'name_squat');
  await firstPreview;
  await advanceTime(3000);
  expect(getHeardLabels()).toEqual(['preview', 'Squat']);
  expect(phone.sounds.map(sound => sound.isComplete)).toEqual([undefined, true]);
});

it('falls silent and resolves when stopped', async () => {
  const services = createServices();
  const preview = previewCue(services, SETTINGS, 'preview');
  await advanceTime(500);
  stopPreview(services);
  await preview;
  expect(isSoundPlaying()).toBe(false);
});

it('resolves when speech never reports completion', async () => {
  phone.speechBehavior = 'neverCompletes';
  const preview = previewCue(createServices(), { ...SETTINGS, voiceSource: 'device' }, 'go');
  await advanceTime(3000);
  await expect(preview).resolves.toBeUndefined();
});

it('leaves the clip of a workout playing when no preview runs', async () => {
  const services = createServices();
  services.clipPlayer.playClip({ language: 'en', key: 'preview', volume: 1 }, jest.fn());
  await advanceTime(500);
  stopPreview(services);
  expect(isSoundPlaying()).toBe(true);
});
