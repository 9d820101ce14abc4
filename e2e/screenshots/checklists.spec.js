import { randomUUID } from 'node:crypto';
import { findPost } from '../support/community';
import { startDragging } from '../support/dragging';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';

const LONG_TITLE = '강원특별자치도 평창 가족 캠핑 3박 4일 with the cousins';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Each of `rows` is `[key of checklists.templateItems, category, qty, checked]`. */
async function putChecklist(api, t, { id = randomUUID(), title, order, rows, baseVersion = 0 }) {
  const items = rows.map(([itemKey, category, qty, checked], index) => {
    const label = t(`checklists.templateItems.${itemKey}`);
    return { id: randomUUID(), label, category, qty, checked, order: index };
  });
  const change = { baseVersion, version: baseVersion + 1, changeId: randomUUID() };
  await api.put(`/checklists/${id}`, { title, order, items, ...change });
  return { id, title, order, rows };
}

/** Signs `page` in as a new member with three checklists. Returns the first of them. */
async function createChecklistOwner(page, t, createMember) {
  const { api } = await createMember({ nickname: `packer_${randomUUID().slice(0, 6)}`, page });
  const checklist = await putChecklist(api, t, {
    title: t('checklists.templates.weekend'),
    order: 0,
    rows: [
      ['tent', 'shelter', 1, true],
      ['pegs', 'shelter', 12, true],
      ['sleepingBag', 'shelter', 2, false],
      ['mallet', 'shelter', 1, true],
      ['stove', 'kitchen', 1, true],
      ['gasCanister', 'kitchen', 3, false],
      ['cooler', 'kitchen', 1, false],
    ],
  });
  const packedRows = [['sandPegs', 'shelter', 12, true]];
  await putChecklist(api, t, {
    title: t('checklists.templates.beach'),
    order: 1,
    rows: packedRows,
  });
  const longRows = [['carbonMonoxideAlarm', 'safety', 99, false]];
  await putChecklist(api, t, { title: LONG_TITLE, order: 2, rows: longRows });
  return { api, checklist };
}

test("a guest's first checklist", async ({ page, t, captureScreenshot }) => {
  await page.goto('/checklists');
  await expect(page.getByText(t('checklists.empty.title'))).toBeVisible();
  await captureScreenshot('checklists-empty');

  await getButton(page, t('checklists.new')).click();
  await captureScreenshot('checklists-new');

  await getButton(page, t('checklists.create')).click();
  await expect(page.getByText(t('checklists.emptyList.title'))).toBeVisible();
  await captureScreenshot('checklists-no-items');

  const composer = page.getByRole('textbox', { name: t('checklists.addPlaceholder') });
  await composer.fill(LONG_TITLE);
  await composer.press('Enter');
  await composer.fill(t('checklists.templateItems.lantern'));
  await captureScreenshot('checklists-adding');

  await getButton(page, t('common.back')).click();
  await captureScreenshot('checklists-guest');
});

test("a member's checklists", async ({ page, t, createMember, captureScreenshot }) => {
  await createChecklistOwner(page, t, createMember);
  await stallRequests(page, /^\/checklists/);
  await page.goto('/checklists');
  await expect(getButton(page, t('checklists.new'))).toBeVisible();
  await captureScreenshot('checklists-loading');

  await failRequests(page, /^\/checklists/);
  await page.reload();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreenshot('checklists-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await getButton(page, t('common.retry')).click();
  await expect(page.getByText(LONG_TITLE)).toBeVisible();
  await captureScreenshot('checklists-list');

  await startDragging(getButton(page, LONG_TITLE), { y: -100, holdMs: 700 });
  await captureScreenshot('checklists-dragging-list');
  await page.mouse.up();

  await getButton(page, t('checklists.optionsFor', { title: LONG_TITLE })).click();
  await captureScreenshot('checklists-options');

  await getButton(page, t('checklists.rename')).click();
  await page.getByRole('textbox', { name: t('checklists.name') }).fill('');
  await getButton(page, t('common.save')).click();
  await captureScreenshot('checklists-rename-invalid');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('checklists.optionsFor', { title: LONG_TITLE })).click();
  await getButton(page, t('common.delete')).click();
  await captureScreenshot('checklists-delete');
});

test('one checklist', async ({ page, t, createMember, captureScreenshot }) => {
  const { checklist } = await createChecklistOwner(page, t, createMember);
  const pegsLabel = t('checklists.templateItems.pegs');
  const pegsHandle = getButton(page, t('checklists.editItemNamed', { label: pegsLabel }));
  await page.goto(`/checklists/${checklist.id}`);
  await expect(pegsHandle).toBeVisible();
  await page.context().setOffline(true);
  await captureScreenshot('checklists-offline');

  await pegsHandle.click();
  await captureScreenshot('checklists-item');
  await getButton(page, t('checklists.newCategory')).click();
  await getButton(page, t('common.done')).click();
  await captureScreenshot('checklists-item-invalid');
  await getButton(page, t('common.close')).click();

  await startDragging(pegsHandle, { y: 70, holdMs: 700 });
  await captureScreenshot('checklists-dragging-item');
  await page.mouse.up();

  for (const itemKey of ['sleepingBag', 'gasCanister', 'cooler']) {
    await page.getByRole('checkbox', { name: t(`checklists.templateItems.${itemKey}`) }).click();
  }
  await captureScreenshot('checklists-complete');
});

test('sync problems', async ({ page, t, createMember, captureScreenshot }) => {
  const { api, checklist } = await createChecklistOwner(page, t, createMember);
  const firstCheckbox = page.getByRole('checkbox').first();
  await page.goto(`/checklists/${checklist.id}`);
  await expect(firstCheckbox).toBeVisible();
  await failRequests(page, /^\/checklists/);
  await firstCheckbox.click();
  await getButton(page, t('common.retry')).scrollIntoViewIfNeeded();
  await captureScreenshot('checklists-sync-error');

  await putChecklist(api, t, { ...checklist, baseVersion: 1 });
  await page.unrouteAll();
  await getButton(page, t('common.retry')).click();
  await expect(page.getByText(t('checklists.conflict.copied.title'))).toBeVisible();
  await captureScreenshot('checklists-conflict');
});

test("a recipe's ingredients", async ({ page, api, t, createMember, captureScreenshot }) => {
  await createChecklistOwner(page, t, createMember);
  await page.goto(`/posts/${(await findPost(api, 'kimchi stew', 'recipe')).id}`);
  await getButton(page, t('checklists.recipe.add')).click();
  await captureScreenshot('checklists-recipe');

  await page.getByRole('button', { name: LONG_TITLE }).click();
  await getButton(page, t('checklists.recipe.open')).click();
  await expect(page.getByRole('heading', { name: LONG_TITLE })).toBeVisible();
  await captureScreenshot('checklists-recipe-added');
});
