import type { Page } from '@playwright/test';

import type { ClientRequest } from '@/api/generated';

export const LIST_PAGE_SIZE = 100;

/** Answers the client's request list with expired copies of `request`, in `Row 1` and onwards. */
export async function serveLongList(page: Page, request: ClientRequest, rowCount: number) {
  await page.route(/\/v1\/requests(\?|$)/, async (route) => {
    const start = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const end = start + LIST_PAGE_SIZE;
    const items = Array.from({ length: LIST_PAGE_SIZE }, (_, offset) => ({
      ...request,
      id: `${start + offset}`,
      status: 'expired',
      locality: `Row ${start + offset + 1}`,
    }));
    await route.fulfill({ json: { items, nextCursor: end < rowCount ? `${end}` : null } });
  });
}
