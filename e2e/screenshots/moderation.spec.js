import { randomUUID } from 'node:crypto';
import { CLOUD_RIDGE_ID } from '../support/campsites';
import { attachFiles, downloadSamplePhotos } from '../support/community';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';

const FORM_PATH = `/campsites/${CLOUD_RIDGE_ID}/correction`;
const EDITOR_PATH = `/moderation/campsite-editor/${CLOUD_RIDGE_ID}`;
const LONG_NICKNAME = '주말마다떠나는아주긴닉네임의캠퍼입니다요';
const MODERATOR = { nickname: 'duty_ranger', role: 'moderator' };

/** Each entry is `[screenshot name, screen path, API path]`. */
const LIST_SCREENS = [
  ['blocked', '/my/blocked-users', /^\/me\/blocks/],
  ['own-corrections', '/my/corrections', /^\/me\/corrections/],
  ['reports', '/moderation/reports', /^\/moderation\/report-cases/],
  ['corrections', '/moderation/corrections', /^\/moderation\/corrections/],
  ['suspended', '/moderation/suspensions', /^\/moderation\/suspensions/],
  ['log', '/moderation/log', /^\/moderation\/actions/],
];
const FORM_SCREENS = [
  ['form', FORM_PATH, new RegExp(`^/campsites/${CLOUD_RIDGE_ID}$`)],
  ['review', `/moderation/corrections/${randomUUID()}`, /^\/moderation\/corrections/],
  ['editor', EDITOR_PATH, /booking-feeds/],
];

function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

async function openErrorState(page, t, screenPath, apiPath) {
  await failRequests(page, apiPath);
  await page.goto(screenPath);
  await expect(getButton(page, t('common.retry'))).toBeVisible();
}

test('report sheet and blocking', async ({ page, t, createMember, captureScreenshot }) => {
  const author = await createMember({ nickname: LONG_NICKNAME });
  const otherAuthor = await createMember({ nickname: 'pitch_reseller' });
  const member = await createMember({ nickname: 'sharp_eyes', page });
  await member.api.put(`/me/blocks/${otherAuthor.user.id}`);
  const post = await author.api.post('/posts', { kind: 'board', title: 'Stoves', body: 'Cheap.' });
  await page.goto(`/posts/${post.id}`);

  await getButton(page, t('common.moreOptions')).click();
  await getButton(page, t('community.menu.report')).click();
  await page.getByRole('radio', { name: t('reports.reasons.spam') }).click();
  await captureScreenshot('moderation-report-sheet');
  await failRequests(page, /^\/reports/);
  await page.getByRole('radio', { name: t('reports.reasons.other') }).click();
  await getButton(page, t('reports.send')).click();
  await expect(page.getByText(t('errors.internal_error'))).toBeVisible();
  await captureScreenshot('moderation-report-sheet-error');

  await page.reload();
  await getButton(page, t('common.moreOptions')).click();
  await getButton(page, t('community.menu.block', { nickname: LONG_NICKNAME })).click();
  await captureScreenshot('moderation-block-dialog');
  await getButton(page, t('reports.block.confirm')).click();
  await expect(page.getByText(t('reports.block.done', { nickname: LONG_NICKNAME }))).toBeVisible();
  await page.goto('/my/blocked-users');
  await expect(page.getByText(t('reports.blocked.explanation'))).toBeVisible();
  await captureScreenshot('moderation-blocked');
  await author.api.delete(`/posts/${post.id}`);
});

test('correction form', async ({ page, t, createMember, captureScreenshot }) => {
  await page.goto(FORM_PATH);
  await expect(page.getByText(t('signIn.reasons.correction'))).toBeVisible();
  await captureScreenshot('moderation-form-guest');

  const member = await createMember({ nickname: 'fact_checker', page });
  await page.goto(`/campsites/${CLOUD_RIDGE_ID}`);
  await page.getByRole('tab', { name: t('campsite.tabs.correction') }).click();
  await getButton(page, t('corrections.panel.open')).scrollIntoViewIfNeeded();
  await captureScreenshot('moderation-form-panel');
  await getButton(page, t('corrections.panel.open')).click();
  await getButton(page, t('corrections.form.send')).click();
  await captureScreenshot('moderation-form-invalid');
  await page.getByRole('button', { name: t('corrections.form.field') }).click();
  await captureScreenshot('moderation-form-fields');
  await getButton(page.getByRole('dialog'), t('corrections.fields.amenities')).click();
  await page.getByRole('textbox').fill('There is a sink behind the store now.');
  const [photoFile] = await downloadSamplePhotos(member.api);
  await attachFiles(page, t, [photoFile]);
  await expect(getButton(page, t('photos.photo', { position: 1 }))).toBeVisible();
  await captureScreenshot('moderation-form');

  await page.reload();
  await expect(page.getByText(t('corrections.currentValue'))).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, t('corrections.form.send')).click();
  await captureScreenshot('moderation-form-offline-draft');
  await page.context().setOffline(false);
  await getButton(page, t('corrections.form.send')).click();
  await expect(page.getByText(t('corrections.sent.title'))).toBeVisible();
  await captureScreenshot('moderation-form-sent');
});

test('own corrections', async ({ page, t, createMember, captureScreenshot }) => {
  const member = await createMember({ nickname: 'detail_hunter', page });
  const moderator = await createMember(MODERATOR);
  for (const [field, text, review] of [
    [
      'closure',
      'The gate was shut on Monday.',
      { status: 'rejected', reviewNote: 'Only that day.' },
    ],
    ['floorTypes', '아래쪽 사이트는 파쇄석이에요.', { status: 'accepted' }],
    ['phone', 'The office answers on 033-555-0142.'],
  ]) {
    const { id } = await member.api.post('/corrections', {
      campsiteId: CLOUD_RIDGE_ID,
      field,
      text,
    });
    if (review) await moderator.api.post(`/moderation/corrections/${id}/review`, review);
  }
  await page.goto('/my/corrections');
  await expect(page.getByText(t('corrections.statuses.pending'))).toBeVisible();
  await captureScreenshot('moderation-own-corrections');

  await page.goto('/moderation/reports');
  await expect(page.getByText(t('moderation.restricted.title'))).toBeVisible();
  await captureScreenshot('moderation-restricted');
});

test('correction review', async ({ page, t, createMember, captureScreenshot }) => {
  await createMember({ ...MODERATOR, page });
  await page.goto('/my');
  await scrollToHeading(page, t('moderation.title'));
  await captureScreenshot('moderation-menu');
  await page.getByRole('button', { name: t('moderation.screens.CorrectionQueue') }).click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreenshot('moderation-corrections');

  await getButton(page, t('moderation.corrections.review')).first().click();
  await getButton(page, t('attributes.amenities.shower')).click();
  await captureScreenshot('moderation-review');
  await getButton(page, t('moderation.corrections.reject')).click();
  await captureScreenshot('moderation-review-reject');
  await getButton(page, t('common.cancel')).click();
  await stallRequests(page, /\/review$/);
  await getButton(page, t('moderation.corrections.apply')).click();
  await scrollToHeading(page, t('moderation.corrections.newValue'));
  await captureScreenshot('moderation-review-submitting');
});

test('campsite editor', async ({ page, t, createMember, captureScreenshot }) => {
  await createMember({ ...MODERATOR, page });
  await page.goto(EDITOR_PATH);
  await expect(page.getByText(t('moderation.editor.importNote'))).toBeVisible();
  await captureScreenshot('moderation-editor');
  for (const section of ['location', 'facilities']) {
    await scrollToHeading(page, t(`moderation.editor.sections.${section}`));
    await captureScreenshot(`moderation-editor-${section}`);
  }
  await page.getByRole('button', { name: 'videos.example' }).click();
  await captureScreenshot('moderation-editor-link');
  await getButton(page, t('common.done')).click();
  await page
    .getByRole('button', { name: t('moderation.editor.fields.reservationOpensAt') })
    .click();
  await captureScreenshot('moderation-editor-date');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('moderation.editor.feeds.add')).click();
  await page.getByRole('tab', { name: 'iCalendar' }).click();
  await page.getByLabel(t('moderation.editor.url')).fill('https://feeds.example/deck-a/1.ics');
  await page.getByLabel(t('moderation.editor.feeds.zone')).fill('Deck A');
  await captureScreenshot('moderation-editor-feed');
  await getButton(page, t('common.done')).click();
  await scrollToHeading(page, t('moderation.editor.sections.booking'));
  await captureScreenshot('moderation-editor-booking');
  await getButton(page, t('common.back')).click();
  await captureScreenshot('moderation-editor-discard');
});

test('new campsite', async ({ page, t, createMember, captureScreenshot }) => {
  await createMember({ ...MODERATOR, page });
  await page.goto('/moderation/campsites');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreenshot('moderation-campsites');
  await getButton(page, t('moderation.editor.newTitle')).click();
  await page.getByLabel(t('moderation.editor.fields.name')).fill('Dune Flats');
  await captureScreenshot('moderation-editor-new');
  await getButton(page, t('moderation.editor.create')).click();
  await getButton(page, t('moderation.editor.useLocation')).click();
  await scrollToHeading(page, t('moderation.editor.sections.location'));
  await captureScreenshot('moderation-editor-invalid');
});

test('report queue', async ({ page, t, createMember, captureScreenshot }) => {
  const moderator = await createMember({ ...MODERATOR, page });
  const author = await createMember({ nickname: 'pitch_reseller' });
  await page.goto('/moderation/reports');
  const card = page.getByRole('article').filter({ hasText: 'bank transfer only' });
  await expect(card).toBeVisible();
  await captureScreenshot('moderation-reports');

  await getButton(card, t('moderation.reports.decisions.hide')).click();
  await expect(card).toBeHidden();
  await captureScreenshot('moderation-reports-auto-hidden');
  await page.getByRole('tab', { name: t('moderation.reports.statuses.hidden') }).click();
  await getButton(card, t('moderation.reports.suspendAuthor')).click();
  await captureScreenshot('moderation-suspend-dialog');
  await getButton(page, t('moderation.suspend.confirm')).click();
  await expect(page.getByText(t('moderation.reports.authorSuspended'))).toBeVisible();
  await page.context().setOffline(true);
  await captureScreenshot('moderation-reports-hidden-offline');
  await page.context().setOffline(false);

  for (const [name, path] of [
    ['suspended', '/moderation/suspensions'],
    ['log', '/moderation/log'],
  ]) {
    await page.goto(path);
    await expect(page.getByText('pitch_reseller').first()).toBeVisible();
    await captureScreenshot(`moderation-${name}`);
  }
  await moderator.api.delete(`/moderation/suspensions/${author.user.id}`);
});

for (const [name, screenPath, apiPath] of LIST_SCREENS) {
  test(`${name} without data`, async ({ page, t, createMember, captureScreenshot }) => {
    await createMember({ ...MODERATOR, page });
    await openErrorState(page, t, screenPath, apiPath);
    await captureScreenshot(`moderation-${name}-error`);

    let heldRoute;
    await page.route(
      (url) => apiPath.test(url.pathname),
      (route) => (heldRoute = route),
    );
    await getButton(page, t('common.retry')).click();
    await captureScreenshot(`moderation-${name}-loading`);

    await heldRoute.fulfill({ json: { items: [], nextCursor: null } });
    await captureScreenshot(`moderation-${name}-empty`);
  });
}

for (const [name, screenPath, apiPath] of FORM_SCREENS) {
  test(`${name} without data`, async ({ page, t, createMember, captureScreenshot }) => {
    await createMember({ ...MODERATOR, page });
    await openErrorState(page, t, screenPath, apiPath);
    await captureScreenshot(`moderation-${name}-error`);

    await stallRequests(page, apiPath);
    await getButton(page, t('common.retry')).click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreenshot(`moderation-${name}-loading`);
  });
}
