import maxBy from 'lodash/maxBy';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';

const GAPYEONG = { latitude: 37.8, longitude: 127.43 };
const SEARCH_PATH = /^\/campsites$/;
const DETAIL_PATH = /^\/campsites\/[^/]+$/;

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function scrollTo(locator, block = 'center') {
  return locator.evaluate((element, options) => element.scrollIntoView(options), { block });
}

async function openCampsite(page, api, query) {
  const { items } = await api.get('/campsites', { params: { query } });
  await page.goto(`/campsites/${items[0].id}`);
}

async function openSearch(page, t) {
  await page.goto('/');
  await pressButton(page, t('home.search'));
}

test('Home without location', async ({ page, t, captureScreenshot }) => {
  await page.goto('/');
  await expect(page.getByText(t('home.nearby.promptTitle'))).toBeVisible();
  await captureScreenshot('campsites-home-guest');
  await scrollTo(page.getByText(t('campsite.dataCredit')));
  await captureScreenshot('campsites-home-browse');
});

test('location denied', async ({ page, context, t, captureScreenshot }) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await expect(page.getByText(t('search.location.denied'))).toBeVisible();
  await captureScreenshot('campsites-home-location-denied');
  await pressButton(page, t('home.search'));
  await pressButton(page, t('search.sort.current', { sortLabel: t('search.sort.name') }));
  await captureScreenshot('campsites-search-sort');
  await pressButton(page, t('search.sort.nearest'));
  await captureScreenshot('campsites-search-location-denied');
});

test.describe('with location', () => {
  test.use({ geolocation: GAPYEONG, permissions: ['geolocation'] });

  test('Home and Search', async ({ page, context, t, captureScreenshot }) => {
    await page.goto('/');
    await expect(page.getByText(/km/).first()).toBeVisible();
    await captureScreenshot('campsites-home-nearby');

    await pressButton(page, t('home.searchByFilters'));
    await captureScreenshot('campsites-search-filters');
    await pressButton(page, t('attributes.floorTypes.deck'));
    await pressButton(page, t('attributes.amenities.power'));
    await captureScreenshot('campsites-search-filters-selected');
    await pressButton(page, t('common.close'));
    await page.getByRole('searchbox').fill('Gapyeong');
    await expect(page.getByText('별헤는 밤').filter({ visible: true })).toHaveCount(0);
    await captureScreenshot('campsites-search-results');
    await context.setOffline(true);
    await captureScreenshot('campsites-search-offline');
  });

  for (const [state, interceptRequests] of [
    ['loading', stallRequests],
    ['error', failRequests],
  ]) {
    test(`${state} states`, async ({ page, api, t, captureScreenshot }) => {
      await interceptRequests(page, SEARCH_PATH);
      await interceptRequests(page, DETAIL_PATH);
      await page.goto('/');
      await expect(page.getByText(t('home.nearby.title'))).toBeVisible();
      await captureScreenshot(`campsites-home-${state}`);
      await pressButton(page, t('home.search'));
      await captureScreenshot(`campsites-search-${state}`);
      await openCampsite(page, api, 'Cloud Ridge');
      await expect(page.getByRole('button', { name: t('common.back') })).toBeVisible();
      await captureScreenshot(`campsites-detail-${state}`);
    });
  }
});

test('Search without results, and recent searches', async ({ page, t, captureScreenshot }) => {
  await openSearch(page, t);
  for (const query of ['가평', 'Cloud Ridge', 'atlantis']) {
    await page.getByRole('searchbox').fill(query);
    await page.getByRole('searchbox').press('Enter');
  }
  await expect(page.getByText(t('search.empty.title'))).toBeVisible();
  await captureScreenshot('campsites-search-empty');
  await pressButton(page, t('search.empty.clearFilters'));
  await expect(page.getByTestId('campsite-card').first()).toBeVisible();
  await captureScreenshot('campsites-search-recent');
  await pressButton(page, t('search.groups.region'));
  await captureScreenshot('campsites-search-region');
});

test('a complete campsite', async ({ page, context, api, t, captureScreenshot }) => {
  await openCampsite(page, api, 'Cloud Ridge');
  await expect(page.getByRole('heading', { name: 'Cloud Ridge' })).toBeVisible();
  await captureScreenshot('campsites-detail');
  await context.setOffline(true);
  await captureScreenshot('campsites-detail-offline');
  await context.setOffline(false);
  await scrollTo(page.getByText(t('campsite.outdoor.title')));
  await captureScreenshot('campsites-detail-about');
  await page.getByRole('tab', { name: t('campsite.tabs.reviews') }).click();
  await scrollTo(page.getByText('videos.example'));
  await captureScreenshot('campsites-detail-reviews');
  await context.setOffline(true);
  await pressButton(page, t('common.back'));
  await captureScreenshot('campsites-home-offline');
});

test('incomplete and unusual campsites', async ({ page, api, t, captureScreenshot }) => {
  const queriesByState = {
    photos: '물안개 강변',
    'phone-only': 'Starfield Plateau',
    closed: '눈꽃 고원',
    'long-name': '별헤는 프라이빗',
    sparse: '느티나무 농원 파주',
  };
  for (const [state, query] of Object.entries(queriesByState)) {
    await openCampsite(page, api, query);
    await expect(page.getByText(t('campsite.showBookmarks'))).toBeVisible();
    await captureScreenshot(`campsites-detail-${state}`);
  }
  await page.getByRole('tab', { name: t('campsite.tabs.reviews') }).click();
  await scrollTo(page.getByText(t('campsite.reviews.emptyTitle')));
  await captureScreenshot('campsites-detail-reviews-empty');
});

test('an imported campsite', async ({ page, api, t, captureScreenshot }) => {
  test.skip(!process.env.CAMPSITE_FILE, 'CAMPSITE_FILE is not set');
  const { items } = await api.get('/campsites', { params: { query: '국립공원', limit: 30 } });
  const campsites = await Promise.all(items.map(({ id }) => api.get(`/campsites/${id}`)));
  const { id } = maxBy(campsites, 'description.length');
  await page.goto(`/campsites/${id}`);
  await expect(page.getByText(t('weather.attribution.notice'))).toBeAttached();
  await captureScreenshot('campsites-imported');
  await pressButton(page, t('campsite.about.readMore'));
  await captureScreenshot('campsites-imported-about');
  await scrollTo(page.getByText(t('campsite.dataCredit')).last());
  await captureScreenshot('campsites-imported-end');
});

test('the in-app browser', async ({ page, api, t, captureScreenshot }) => {
  const webPage = page.frameLocator('iframe');
  await openCampsite(page, api, 'Cloud Ridge');
  await pressButton(page, t('campsite.reserve'));
  await expect(webPage.getByRole('heading')).toBeVisible();
  await captureScreenshot('campsites-browser');
  await webPage.getByText('Deck A').click();
  await webPage.getByText('Open a page that fails').click();
  await expect(page.getByText(t('browser.failureTitle'))).toBeVisible();
  await captureScreenshot('campsites-browser-error');
  await stallRequests(page, /^\/dev\/sample-sites/);
  await pressButton(page, t('common.retry'));
  await captureScreenshot('campsites-browser-loading');
});
