import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { startTourShop, tour } from './support/tour';

for (const [lang, colorScheme, width] of [
  ['en', 'light', 390],
  ['ru', 'dark', 320],
]) {
  test.describe(`${lang}, ${colorScheme}, ${width} wide`, () => {
    test.use({
      locale: lang,
      colorScheme,
      viewport: { width, height: 740 },
      contextOptions: { reducedMotion: 'reduce' },
    });

    test('axe finds nothing serious or critical on any screen', async ({ page }) => {
      test.setTimeout(600_000);
      const shop = await startTourShop(lang);
      const findings = [];
      await tour(page, shop, async (screen) => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        for (const { id, impact, nodes } of violations) {
          if (['serious', 'critical'].includes(impact))
            findings.push(`${screen}: ${id}: ${nodes[0].html}`);
        }
      }).finally(async () => {
        await page.close();
        await shop.close();
      });
      expect(findings).toEqual([]);
    });
  });
}
