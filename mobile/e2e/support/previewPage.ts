import { expect, type Locator, type Page } from '@playwright/test';
import type { PreviewState } from '../../dev/previewStore';

const START_TIME = '2027-01-10T09:30:00+01:00';
const WALKING_SPEED_MPS = 1.4;
const CLOCK_STEP_S = 10;
/** Near a leg's end, long steps of the clock could skip the whole arrival countdown. */
const FINAL_APPROACH_M = 50;
const FINAL_APPROACH_CLOCK_STEP_S = 2;
const MAX_WALK_DURATION_S = 3600;
const ANIMATION_DURATION_MS = 450;

type TextPattern = string | RegExp;

/** Drives the app as a walker, and the simulated phone as the control panel does. */
export class PreviewPage {
  readonly page: Page;
  readonly app: Locator;

  constructor(page: Page) {
    this.page = page;
    this.app = page.getByRole('main');
  }

  /** Opens a first visit, at a fixed time of day and with reproducible routes. */
  async open(): Promise<void> {
    await this.page.clock.install({ time: START_TIME });
    await this.page.goto('/');
    await this.page.waitForFunction(() => window.preview);
    await this.relaunch({ randomSeed: 1, speedMps: WALKING_SPEED_MPS });
  }

  async relaunch(state: Partial<PreviewState> = {}): Promise<void> {
    await this.setState(state);
    await this.page.reload();
    await this.app.waitFor();
  }

  async skipOnboarding(state: Partial<PreviewState> = {}): Promise<void> {
    await this.page.evaluate(() => window.preview.skipOnboarding());
    await this.relaunch(state);
  }

  async addSampleHistory(options?: Parameters<Window['preview']['addSampleHistory']>[0]) {
    await this.page.evaluate(value => window.preview.addSampleHistory(value), options);
    await this.relaunch();
  }

  getState(): Promise<PreviewState> {
    return this.page.evaluate(() => window.preview.getState());
  }

  async setState(state: Partial<PreviewState>): Promise<void> {
    await this.page.evaluate(change => window.preview.setState(change), state);
  }

  /** Applies `state` while the app is in the background, as a visit to the system settings does. */
  async setStateInBackground(state: Partial<PreviewState>): Promise<void> {
    await this.setState({ ...state, isForeground: false });
    await this.setState({ isForeground: true });
  }

  getButton(name: TextPattern): Locator {
    return this.app.getByRole('button', { name, exact: true });
  }

  getText(text: TextPattern): Locator {
    return this.app.getByText(text).filter({ visible: true }).first();
  }

  getMap(): Locator {
    return this.app.getByTestId('map-view').filter({ visible: true });
  }

  /** The figure above the caption `label`. */
  async readStat(label: string): Promise<string> {
    const stat = this.app.getByRole('group', { name: new RegExp(`^${label}: `) });
    return (await stat.getAttribute('aria-label'))!.slice(`${label}: `.length);
  }

  async press(...names: TextPattern[]): Promise<void> {
    for (const name of names) {
      await this.getButton(name).click();
    }
  }

  async expectText(text: TextPattern): Promise<void> {
    await expect(this.getText(text)).toBeVisible();
  }

  async drag(target: Locator, offsetX: number, offsetY = 0): Promise<void> {
    await target.scrollIntoViewIfNeeded();
    const { x, y, width, height } = (await target.boundingBox())!;
    const [centerX, centerY] = [x + width / 2, y + height / 2];
    await this.page.mouse.move(centerX, centerY);
    await this.page.mouse.down();
    await this.page.mouse.move(centerX + offsetX, centerY + offsetY, { steps: 8 });
    await this.page.mouse.up();
  }

  async advanceClock(durationS: number): Promise<void> {
    for (let remainingS = durationS; remainingS > 0; remainingS -= CLOCK_STEP_S) {
      await this.page.clock.fastForward(1000 * Math.min(remainingS, CLOCK_STEP_S));
    }
  }

  /** Timers keep running, but timed states such as the arrival countdown hold. */
  async runWithStoppedDate(action: () => Promise<void>): Promise<void> {
    const nowMs = await this.page.evaluate(() => Date.now());
    await this.page.clock.setFixedTime(nowMs);
    await action();
    await this.page.clock.setSystemTime(nowMs);
  }

  /** Maps are hidden meanwhile, because drawing every position in software takes minutes. */
  private async walkDuring(advanceTime: () => Promise<void>): Promise<void> {
    const style = await this.page.addStyleTag({ content: '.map { display: none }' });
    await this.setState({ isWalking: true });
    await advanceTime();
    await this.setState({ isWalking: false });
    await this.runWithStoppedDate(async () => {
      await style.evaluate((element: Element) => element.remove());
      await this.waitForRendering();
    });
  }

  walkFor(durationS: number): Promise<void> {
    return this.walkDuring(() => this.advanceClock(durationS));
  }

  async walkUntil(text: TextPattern): Promise<void> {
    await this.walkDuring(async () => {
      let elapsedS = 0;
      while (elapsedS < MAX_WALK_DURATION_S && !(await this.getText(text).isVisible())) {
        const remainingM = await this.page.evaluate(() => {
          const { legLengthM, progressM } = window.preview.getState();
          return legLengthM - progressM;
        });
        const stepS = remainingM < FINAL_APPROACH_M ? FINAL_APPROACH_CLOCK_STEP_S : CLOCK_STEP_S;
        await this.advanceClock(stepS);
        elapsedS += stepS;
      }
    });
    await this.expectText(text);
  }

  async completeOnboarding(): Promise<void> {
    await this.press('Continue', 'Continue');
    await this.expectText('Never miss a turn');
    await this.press('Continue');
    await this.expectText('Set your daily goal');
    await this.press('Continue', 'Finish');
  }

  /** From Home to the first instruction. */
  async startWalk(): Promise<void> {
    await this.press('Start Dynamic Walk', 'Start');
    await this.expectText('1 Outbound');
  }

  /** From anywhere on the outbound leg to the Summary. */
  async finishWalk(): Promise<void> {
    await this.walkUntil('You made it');
    await this.walkUntil('Export GPX');
  }

  async waitForAnimations(): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
  }

  async waitForRendering(): Promise<void> {
    await this.page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    });
    await expect(this.getMap().and(this.page.locator('[data-busy=true]'))).toHaveCount(0);
  }
}
