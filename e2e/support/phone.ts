import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

/** One install of the app, driven by what a user sees. */
export class Phone {
  readonly page: Page;
  private readonly apiUrl: string;

  constructor(page: Page, apiUrl: string) {
    this.page = page;
    this.apiUrl = apiUrl;
  }

  find(role: Parameters<Page['getByRole']>[0], name: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: Name) {
    return this.find('button', name);
  }

  field(name: Name) {
    return this.find('textbox', name).or(this.find('searchbox', name));
  }

  /** A browser keeps covered screens in the page, and their text must not count. */
  text(text: Name) {
    const uncovered = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page
      .getByText(text, { exact: true })
      .and(uncovered)
      .filter({ visible: true });
  }

  poseCard(name: string) {
    return this.button(new RegExp(`^${name}, `));
  }

  get poseCards() {
    return this.button(/, (Beginner|Intermediate|Advanced)/);
  }

  get paywall() {
    return this.find('heading', 'Lyrid Premium');
  }

  /** The app takes no second tap for a moment. Playwright would wait that out too, but for longer. */
  private pauseAfterTap() {
    return this.page.waitForFunction(
      () => !document.querySelector('[data-testid="tap-shield"]')
    );
  }

  async tap(name: Name) {
    await this.pauseAfterTap();
    await this.button(name).click();
  }

  async confirm(name: Name) {
    await this.pauseAfterTap();
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .click();
  }

  openTab(name: 'Home' | 'Catalog' | 'Flows' | 'Inbox' | 'Settings') {
    const position = ['Home', 'Catalog', 'Flows', 'Inbox', 'Settings'].indexOf(
      name
    );
    return this.page.getByRole('tab').nth(position).click();
  }

  async search(query: string) {
    await this.page.getByRole('searchbox').fill(query);
  }

  async openPose(name: string) {
    await this.openTab('Catalog');
    await this.search(name);
    await this.poseCard(name).click();
  }

  async openFlow(title: string) {
    await this.openTab('Flows');
    await this.tap(new RegExp(`^${title} `));
  }

  async editFlow(title: string) {
    await this.openFlow(title);
    await this.tap('Edit');
  }

  async addPoses(...names: string[]) {
    await this.tap('Add poses');
    for (const name of names) {
      await this.search(name);
      await this.poseCard(name).click();
    }
    await this.tap('Done');
  }

  /** The numbered rows of the flow on screen, in the editor or a detail view. */
  async expectPoses(...names: string[]) {
    await expect(this.button(/^\d+ [A-Z]/)).toHaveCount(names.length);
    for (const [index, name] of names.entries()) {
      await expect(
        this.button(new RegExp(`^${index + 1} ${name}`))
      ).toBeVisible();
    }
  }

  /** Two clicks on one spot, as fast as a finger. The second lands on whatever is there by then. */
  async doubleTap(name: Name) {
    await this.pauseAfterTap();
    await this.button(name).dblclick({ delay: 40 });
    await this.pauseAfterTap();
  }

  /** Waits until the last tap is dealt with, and no edit is left on the phone. */
  async synced() {
    await this.pauseAfterTap();
    await this.page.waitForFunction(
      () => !Object.keys(localStorage).some((key) => key.includes('/edits/'))
    );
  }

  /** Presses the middle of a control, moves by so many points, and lets go. */
  async drag(name: Name, by: { x: number; y: number }) {
    const control = this.button(name);
    await control.hover();
    const { x, y, width, height } = (await control.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + by.x, y + height / 2 + by.y, {
      steps: 40,
    });
    await this.page.mouse.up();
  }

  /** A list takes a drag's direction from its speed, so each move carries a time of its own: a busy computer's would be too far apart. */
  async dragDownAndHold(name: Name, toY: number) {
    const control = this.button(name);
    await control.hover();
    const { x, y, width, height } = (await control.boundingBox())!;
    const input = await this.page.context().newCDPSession(this.page);
    await this.page.mouse.down();
    const start = Date.now();
    for (let moved = 0; y + height / 2 + moved <= toY; moved += 10)
      await input.send('Input.dispatchMouseEvent', {
        type: 'mouseMoved',
        button: 'left',
        x: x + width / 2,
        y: y + height / 2 + moved,
        timestamp: (start + moved) / 1000,
      });
  }

  /** Scrolls a recycling list until it has drawn the target. */
  async scrollTo(target: Locator) {
    await this.page.mouse.move(195, 500);
    await expect(async () => {
      await this.page.mouse.wheel(0, 300);
      await expect(target).toBeAttached({ timeout: 100 });
    }).toPass({ intervals: [0] });
    await target.hover();
  }

  /** Resolves once the server knows this phone's token. */
  async turnOnNotifications() {
    const registered = this.page.waitForResponse(
      (response) =>
        response.url().endsWith('/device-token') &&
        response.request().method() === 'POST'
    );
    await this.tap('Turn on notifications');
    await registered;
  }

  /** Waits until a screen is up and no skeleton stands in for its data. */
  async settle() {
    await this.page.getByRole('heading').first().waitFor();
    await expect(
      this.page.locator('[role="progressbar"]:not([aria-valuenow]):visible')
    ).toHaveCount(0);
  }

  /** Waits until each picture in view is drawn. */
  async picturesLoaded() {
    await this.page.getByRole('heading').first().waitFor();
    await this.page.waitForFunction(() =>
      [...document.querySelectorAll('[data-expoimage]')]
        .filter(
          (frame) =>
            frame.checkVisibility({ visibilityProperty: true }) &&
            frame.getBoundingClientRect().top < innerHeight &&
            frame.getBoundingClientRect().left < innerWidth
        )
        .every((frame) => frame.querySelector('img')?.naturalWidth)
    );
  }

  /** What the app has asked the system to open since its launch. */
  openedLinks() {
    return this.page.evaluate<string[]>('openedLinks');
  }

  /** The preview keeps its disk, keychain and switches in one place. */
  store(key: string, value: string) {
    return this.page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [key, value]
    );
  }

  /** A force-quit and a new launch: only what is on disk survives. */
  async relaunch(route = '/') {
    await this.page.goto(new URL(route, this.page.url()).href);
  }

  /** Cuts the API off and tells the app so. Its own files still load, as on a phone. */
  async setOnline(online: boolean) {
    const api = `${this.apiUrl}/**`;
    if (online) await this.page.unroute(api);
    else await this.page.route(api, (route) => route.abort());
    await this.page.evaluate((isOnline) => {
      localStorage.setItem('offline', String(!isOnline));
      Reflect.get(navigator, 'connection').dispatchEvent(new Event('change'));
    }, online);
  }
}
