import { expect, test } from '../support/fixtures';

function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

test('acceptance check 2: every result for deck and power lists both', async ({
  page,
  createMember,
}) => {
  await createMember({ nickname: 'deck_seeker', page });
  await page.goto('/');
  await getButton(page, 'Search by filters').click();
  const filterSheet = page.getByRole('dialog', { name: 'Filters' });
  await getButton(filterSheet, 'Deck').click();
  const responsePromise = page.waitForResponse(
    (response) =>
      response.request().method() === 'GET' && response.url().includes('amenities=power'),
  );
  await getButton(filterSheet, 'Power').click();
  const { items, totalCount } = await (await responsePromise).json();
  await getButton(page, `Show ${totalCount} campsites`).click();
  // A tall viewport makes the list load and render every page.
  await page.setViewportSize({ width: 390, height: totalCount * 200 });

  const cards = page.getByTestId('campsite-card');
  const cardsWithBoth = cards
    .filter({ has: page.getByText('Deck', { exact: true }) })
    .filter({ has: page.getByRole('img', { name: 'Power' }) });
  expect(totalCount).toBeGreaterThan(items.length);
  await expect(cards).toHaveCount(totalCount);
  await expect(cardsWithBoth).toHaveCount(totalCount);
});

test('a guest searches by a romanized name and reaches the booking page', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Search campsites').click();
  await page.getByRole('searchbox').fill('dotorisup');
  await getButton(page, '도토리숲 가족 캠핑장').click();
  await getButton(page, 'Reserve').click();

  await expect(page.getByRole('heading', { name: 'booking.example' })).toBeVisible();
  await expect(page.frameLocator('iframe').getByRole('heading')).toHaveText('도토리숲 가족 캠핑장');
});
