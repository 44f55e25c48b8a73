import { expect, test } from './support/fixtures';
import { LIST_PAGE_SIZE, serveLongList } from './support/longList';

const LIST_LENGTH = 1000;

test('a list of 1,000 requests keeps only a window of rows', async ({ app, page, testApi }) => {
  const client = await testApi.createClient();
  await serveLongList(page, await testApi.createRequest(client), LIST_LENGTH);
  await app.open('/earlier-requests', client);
  await app.getText('Row 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(app.getText(`Row ${LIST_LENGTH}`)).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });

  expect(await page.getByText(/^Row \d+$/).count()).toBeLessThan(LIST_PAGE_SIZE);
});
