import type { Locator, Page } from '@playwright/test';
import type { Behaviour } from '../browser/switches';
import type { HistoryName } from '../histories/generate';
import { Fingers, type Point } from './Fingers';

type Upload = Parameters<Locator['setInputFiles']>[0];

const LONG_MS = 300_000;

/** Works the dev page as a person would: the app's screens, and the panel. */
export class AppDriver {
  readonly page: Page;
  readonly fingers: Fingers;
  readonly rows: Locator;
  readonly timeline: Locator;

  constructor(page: Page) {
    this.page = page;
    this.fingers = new Fingers(page);
    this.rows = page.getByTestId(/^night-/);
    this.timeline = page.getByTestId('timeline');
  }

  /** The control with this accessible name, whatever its role. */
  control(name: string | RegExp): Locator {
    return (['button', 'checkbox', 'radio', 'switch'] as const)
      .map((role) => this.page.getByRole(role, { name, exact: true }))
      .reduce((a, b) => a.or(b))
      .last();
  }

  async press(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.control(name).click();
    }
  }

  async centreOf(target: Locator): Promise<Point> {
    const { x, y, width, height } = (await target.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Allows access, and waits until the import has ended. */
  async importAll(): Promise<void> {
    await this.press('Allow access');
    await this.rows.first().waitFor({ timeout: LONG_MS });
    await this.idle();
  }

  idle(): Promise<void> {
    return this.page
      .getByRole('progressbar')
      .waitFor({ state: 'hidden', timeout: LONG_MS });
  }

  async openNight(row: Locator): Promise<void> {
    await row.click();
    await this.page.locator('[data-testid=layer-grid][d^=M]').waitFor();
  }

  generate(name: HistoryName, seed = 1): Promise<string> {
    return this.inPanel(async (panel) => {
      await panel.getByLabel('Seed').fill(String(seed));
      await panel.getByLabel('Generate').selectOption(name);
    });
  }

  load(file: Upload): Promise<string> {
    return this.inPanel((panel) =>
      panel.getByLabel('Load history').setInputFiles(file),
    );
  }

  setStore(behaviour: Behaviour): Promise<string> {
    return this.inPanel((panel) =>
      panel.getByLabel('The fake store').selectOption(behaviour),
    );
  }

  /** Without `signal`, the app learns of the change only at its next start. */
  changeStore(
    button: 'Add a night' | 'Delete the newest night',
    signal = true,
  ): Promise<string> {
    return this.inPanel(async (panel) => {
      await panel.getByLabel('Signal changes').setChecked(signal);
      await panel.getByText(button).click();
    });
  }

  /** Gives what the panel says when it has finished. */
  private async inPanel(
    act: (panel: Locator) => Promise<unknown>,
  ): Promise<string> {
    const panel = this.page.locator('#panel details');
    await panel.locator('summary').click();
    await act(panel);
    const outcome = await panel
      .getByText(/^(Done|The store is unchanged)/)
      .innerText({ timeout: LONG_MS });
    await panel.locator('summary').click();
    return outcome;
  }
}
