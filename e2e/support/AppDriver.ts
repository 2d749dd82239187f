import { expect, type Locator, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { matchLanguage } from '@/i18n/languages';
import { loadExerciseTexts, loadInterfaceTexts } from '@/i18n/resources';
import type { SpokenLine } from '../../apps/mobile/dev/preview/previewVoice';
import type { SampleHistoryName } from '../../apps/mobile/dev/sampleHistories';
import { API_PORT } from './ports';

/** A Thursday morning, so that a six-day streak spans two weeks and today has room for workouts. */
export const DEFAULT_START_TIME = new Date('2027-01-14T09:00:00+01:00');

type PhaseType = 'getReady' | 'work' | 'switchSides' | 'rest';

export type OpenOptions = {
  /** Skips onboarding and loads this sample. */
  history?: SampleHistoryName;
  isPro?: boolean;
  time?: Date;
  /** Query parameters of the preview's stand-ins. */
  query?: Record<string, string>;
};

function createTranslator(locale: string): TFunction {
  const language = matchLanguage([locale]);
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: loadInterfaceTexts(language) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance.t;
}

/** Operates the browser preview as a user would, on a clock that the test controls. */
export class AppDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    private readonly locale: string,
  ) {
    this.t = createTranslator(locale);
  }

  async open({ history, isPro, time = DEFAULT_START_TIME, query }: OpenOptions = {}) {
    await this.page.clock.install({ time });
    // Against a running dev server, this keeps Fast Refresh from reloading the page.
    await this.page.routeWebSocket(/./, () => {});
    await this.page.goto(
      `/?${new URLSearchParams({ apiPort: String(API_PORT), speech: 'silent', seed: '1', ...query })}`,
    );
    await this.page.addStyleTag({ content: '[data-testid=dev-menu] { display: none }' });
    await expect(this.getButton(this.t('common.continue'))).toBeVisible({ timeout: 40_000 });
    if (isPro) await this.page.evaluate(() => devControls.billing.setSubscribed(true));
    if (history) {
      await this.page.evaluate(name => devControls.loadHistory(name), history);
      await expect(this.getHeading(this.t('train.title'))).toBeVisible();
    }
  }

  /** Airplane mode. The preview's own server stays reachable: it stands in for the app's bundle. */
  async blockApi() {
    await this.page.route(
      url => url.port === String(API_PORT),
      route => route.abort('internetdisconnected'),
    );
  }

  /** Ends the process without warning and starts it again. */
  async relaunch() {
    await this.page.reload();
    await this.page.addStyleTag({ content: '[data-testid=dev-menu] { display: none }' });
  }

  /** Matches `name` alone, or followed by a comma and details such as a row's value. */
  getControl(role: Parameters<Page['getByRole']>[0], name: string): Locator {
    const escapedName = name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&').replace(/\s/g, '\\s');
    return this.page.getByRole(role, { name: new RegExp(`^${escapedName}(,|$)`) }).last();
  }

  getButton(name: string): Locator {
    return this.getControl('button', name);
  }

  getHeading(name: string): Locator {
    return this.getControl('heading', name);
  }

  async pressButton(name: string) {
    await this.getButton(name).click();
  }

  async openTab(tab: 'train' | 'progress' | 'leaderboard' | 'settings') {
    const label = tab === 'leaderboard' ? this.t('tabs.leaderboard') : this.t(`${tab}.title`);
    await this.getControl('tab', label).click();
  }

  async completeOnboarding({ firstName = '', languageName = '' } = {}) {
    await this.page.getByRole('textbox', { name: this.t('name.label') }).fill(firstName);
    await this.pressButton(this.t('common.continue'));
    await expect(this.getHeading(this.t('onboarding.languageTitle'))).toBeVisible();
    if (languageName) await this.getControl('radio', languageName).click();
    await this.pressButton(this.t('common.continue'));
    await this.pressButton(this.t('onboarding.finish'));
  }

  async playWorkout(kind: 'quick' | 'beginner' | 'advanced' | 'infinite', minutes?: number) {
    if (minutes)
      await this.getControl('radio', this.t('units.minutes', { count: minutes })).click();
    await this.pressButton(this.t('train.playWorkout', { name: this.t(`kinds.${kind}`) }));
    await expect(this.getButton(this.t('player.pause'))).toBeVisible();
  }

  async stopWorkout() {
    await this.pressButton(this.t('player.stop'));
    await this.pressButton(this.t('player.stopConfirm'));
  }

  async advanceSeconds(seconds: number) {
    await this.page.clock.runFor(seconds * 1000);
  }

  /** The clock also runs in real time, so a fixed step could overshoot on a slow machine. */
  async advanceUntilElapsed(targetSec: number) {
    const getElapsedSec = async () => {
      const [minutes, seconds] = (await this.page.getByTestId('elapsed-time').innerText()).split(
        ':',
      );
      return Number(minutes) * 60 + Number(seconds);
    };
    for (let elapsedSec = 0; elapsedSec < targetSec; elapsedSec = await getElapsedSec()) {
      await this.advanceSeconds(Math.min(30, targetSec - elapsedSec));
    }
  }

  async advanceUntilPhase(phase: PhaseType) {
    while (!(await this.isInPhase(phase))) await this.advanceSeconds(2);
  }

  async skipUntilPhase(phase: PhaseType) {
    while (!(await this.isInPhase(phase))) await this.pressButton(this.t('player.skip'));
  }

  private async isInPhase(phase: PhaseType) {
    const label = await this.page.getByTestId('phase-label').textContent();
    return label?.startsWith(this.t(`player.phases.${phase}`));
  }

  async scrollToTop(locator: Locator) {
    await locator.evaluate(element => element.scrollIntoView({ block: 'start' }));
  }

  async swipeLeft(locator: Locator) {
    await locator.evaluate(element => element.scrollIntoView({ block: 'center' }));
    const box = await locator.boundingBox();
    if (!box) throw new Error(`Cannot swipe ${locator}: it is not visible`);
    const y = box.y + box.height / 2;
    await this.page.mouse.move(box.x + box.width - 60, y);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + 40, y, { steps: 12 });
    await this.page.mouse.up();
  }

  getExerciseName(exerciseId: string): string {
    return loadExerciseTexts(matchLanguage([this.locale]))[exerciseId].name;
  }

  getSpokenLines(): Promise<SpokenLine[]> {
    return this.page.evaluate(() => window.spokenLines);
  }
}
