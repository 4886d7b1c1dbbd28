import type { Browser, Page } from 'playwright-core';
import { launchChromium, type Preview, startPreview } from './startPreview';

const TEST_TIMEOUT_MS = 300_000;

let preview: Preview;
let browser: Browser;

beforeAll(async () => {
  preview = await startPreview();
  browser = await launchChromium();
}, TEST_TIMEOUT_MS);

afterAll(async () => {
  preview.stopServer();
  await browser.close();
});

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function completeFirstLaunch(page: Page) {
  await clickButton(page, 'English');
  await clickButton(page, 'Continue');
  await clickButton(page, 'I understand');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Continue without a password');
  await clickButton(page, /^Subscribe for/);
  await clickButton(page, 'Download');
  await page.getByText('The AI is ready').waitFor();
  await clickButton(page, 'Continue');
}

/** Blocks every request except those for the app's own modules, which a phone has in its bundle. */
async function blockNetwork(page: Page): Promise<string[]> {
  const blockedUrls: string[] = [];
  await page.route('**', route => {
    if (route.request().resourceType() === 'script') return route.continue();
    blockedUrls.push(route.request().url());
    return route.abort();
  });
  return blockedUrls;
}

test(
  'a new user gets an answer without a network, and its citation opens the law',
  async () => {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'de-CH' });
    page.setDefaultTimeout(TEST_TIMEOUT_MS / 3);
    await page.goto(preview.url);
    await completeFirstLaunch(page);
    const blockedUrls = await blockNetwork(page);

    await clickButton(page, 'Ask a question');
    await page.getByRole('textbox', { name: 'Your question' }).fill('Can my landlord raise rent?');
    await clickButton(page, 'Send');
    await page.getByText('Cited articles').waitFor();
    await clickButton(page, /^Art\.\s269d\sCO/);
    await page.getByRole('button', { name: /Fedlex/ }).waitFor();

    expect((await page.getByRole('heading').allTextContents()).join()).toContain('269d');
    expect(blockedUrls).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
