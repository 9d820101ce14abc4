import { attachFiles, downloadSamplePhotos, findPost } from '../support/community';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function showRecipes(page, t) {
  return page.getByRole('tab', { name: t('community.kinds.recipe') }).click();
}

function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

function stubResponse(page, url, json) {
  return page.route(url, (route) =>
    route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

test('feeds', async ({ page, context, t, captureScreenshot }) => {
  await page.goto('/community');
  await expect(page.getByText('How I pitch for a windy ridge')).toBeVisible();
  await captureScreenshot('community-board');
  await pressButton(page, t('community.sorts.popular'));
  await captureScreenshot('community-popular');
  await showRecipes(page, t);
  await expect(page.getByText('One-pot kimchi stew')).toBeVisible();
  await captureScreenshot('community-recipes');
  await context.setOffline(true);
  await captureScreenshot('community-offline');
});

test('search', async ({ page, t, captureScreenshot }) => {
  await page.goto('/community');
  await pressButton(page, t('community.search.open.board'));
  await captureScreenshot('community-search');
  await page.getByRole('searchbox').fill('텐트');
  await expect(page.getByRole('button', { name: /텐트 결로/ }).last()).toBeVisible();
  await captureScreenshot('community-search-results');
  await page.getByRole('searchbox').fill('snowshoe');
  await expect(page.getByText(t('community.search.emptyMessage'))).toBeVisible();
  await captureScreenshot('community-search-empty');
});

test('loading', async ({ page, api, t, captureScreenshot }) => {
  await stallRequests(page, /^\/posts/);
  await page.goto('/community');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreenshot('community-loading');
  await showRecipes(page, t);
  await captureScreenshot('community-recipes-loading');
  await page.goto(`/posts/${(await findPost(api, 'windy ridge')).id}`);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreenshot('community-post-loading');
});

test('empty and failed feeds', async ({ page, t, captureScreenshot }) => {
  await stubResponse(page, /:4000\/posts\?/, { items: [], nextCursor: null });
  await page.goto('/community');
  await expect(page.getByText(t('community.empty.board.title'))).toBeVisible();
  await captureScreenshot('community-empty');
  await pressButton(page, t('community.sorts.popular'));
  await captureScreenshot('community-popular-empty');
  await showRecipes(page, t);
  await captureScreenshot('community-recipes-empty');
  await failRequests(page, /^\/posts/);
  await pressButton(page, t('community.sorts.popular'));
  await captureScreenshot('community-error');
});

test('post as a guest', async ({ page, api, t, captureScreenshot }) => {
  await page.goto(`/posts/${(await findPost(api, 'five cheap')).id}`);
  await expect(page.getByText('Number six: earplugs.')).toBeVisible();
  await captureScreenshot('community-post-guest');
  await failRequests(page, /^\/posts\//, { status: 404, code: 'post_not_found' });
  await page.reload();
  await expect(page.getByText(t('errors.post_not_found'))).toBeVisible();
  await captureScreenshot('community-post-removed');
  await page.goto('/my/posts');
  await expect(page.getByText(t('signIn.reasons.post'))).toBeVisible();
  await captureScreenshot('community-my-posts-guest');
});

test('post as a member', async ({ page, api, t, createMember, captureScreenshot }) => {
  await createMember({ nickname: 'board_reader', page });
  await page.goto(`/posts/${(await findPost(api, 'windy ridge')).id}`);
  await expect(page.getByText('What peg length works on gravel?')).toBeVisible();
  await captureScreenshot('community-post');
  await pressButton(page, t('community.comments.replyTo', { nickname: 'ridgewalker' }));
  await page.getByRole('textbox').fill('Do they work on decks too?');
  await scrollToText(page, 'Ordered eight. Thank you!');
  await captureScreenshot('community-comments');
  await pressButton(page, t('common.moreOptions'));
  await captureScreenshot('community-post-menu');
});

test('recipe', async ({ page, context, api, t, captureScreenshot }) => {
  await page.goto(`/posts/${(await findPost(api, 'kimchi stew', 'recipe')).id}`);
  await expect(page.getByText('One-pot kimchi stew')).toBeVisible();
  await captureScreenshot('community-recipe');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await scrollToText(page, '1 tbsp gochugaru');
  await captureScreenshot('community-recipe-ingredients');
  await scrollToText(page, 'Lay the tofu on top and simmer for 5 minutes more.');
  await expect(page.getByText(t('community.recipe.instructions'))).toBeVisible();
  await captureScreenshot('community-recipe-instructions');

  await context.setOffline(true);
  await pressButton(page, t('common.back'));
  await page.getByRole('tab', { name: t('common.tabs.Community') }).click();
  await showRecipes(page, t);
  await expect(page.getByText(t('community.recentlyOpened'))).toBeVisible();
  await captureScreenshot('community-recipes-stored');
});

test("a campsite's posts", async ({ page, api, t, captureScreenshot }) => {
  const { campsite } = await findPost(api, 'windy ridge');
  await page.goto(`/campsites/${campsite.id}`);
  await scrollToText(page, 'How I pitch for a windy ridge');
  await captureScreenshot('community-campsite-section');
  await pressButton(page, t('common.seeAll'));
  await expect(page.getByText('Getting a spot at a full campsite')).toBeVisible();
  await captureScreenshot('community-campsite-posts');
});

test('compose a post', async ({ page, api, t, createMember, captureScreenshot }) => {
  await createMember({ nickname: 'board_writer', page });
  await page.goto('/my/posts');
  await expect(page.getByText(t('community.own.emptyTitle'))).toBeVisible();
  await captureScreenshot('community-my-posts-empty');
  await pressButton(page, t('community.writeAction.board'));
  await captureScreenshot('community-compose');

  await page.getByLabel(t('community.compose.title'), { exact: true }).fill('A night on the ridge');
  await page
    .getByLabel(t('community.compose.body.board'), { exact: true })
    .fill('The wind dropped at nine and the stars came out.');
  await attachFiles(page, t, await downloadSamplePhotos(api));
  await page.getByText(t('community.compose.tagCampsite'), { exact: true }).click();
  await captureScreenshot('community-compose-campsite-picker');
  await page.getByRole('searchbox').fill('Cloud');
  await page.getByRole('button', { name: /Cloud Ridge/ }).click();
  await expect(page.getByLabel(t('photos.photo', { position: 3 }), { exact: true })).toBeVisible();
  await captureScreenshot('community-compose-filled');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('community.writeAction.board'));
  await failRequests(page, /^\/posts$/);
  await pressButton(page, t('community.compose.publish'));
  await captureScreenshot('community-compose-error');
  await stallRequests(page, /^\/posts$/);
  await pressButton(page, t('community.compose.publish'));
  await captureScreenshot('community-compose-submitting');
});

test('compose a recipe', async ({ page, t, createMember, captureScreenshot }) => {
  await createMember({ nickname: 'board_writer', page });
  await page.goto('/my/posts');
  await pressButton(page, t('community.writeAction.recipe'));
  await captureScreenshot('community-compose-recipe');
  await pressButton(page, t('community.compose.publish'));
  await captureScreenshot('community-compose-invalid');
});

test('own post with long names', async ({ page, api, t, createMember, captureScreenshot }) => {
  const author = await createMember({ nickname: 'WanderingWolverine20', page });
  const reader = await createMember({ nickname: '주말마다산으로바다로떠나는캠핑가족입니다' });
  const blockedMember = await createMember({ nickname: 'board_heckler' });
  const { campsite } = await findPost(api, 'watermelon');
  const post = await author.api.post('/posts', {
    kind: 'board',
    title: 'Everything we learned from fifty nights in one tent with two children and a dog',
    body: 'Pack less.',
    campsiteId: campsite.id,
  });
  const commentsPath = `/posts/${post.id}/comments`;
  const { id: parentId } = await reader.api.post(commentsPath, { text: 'Fifty?' });
  const reply = await author.api.post(commentsPath, { text: 'Fifty-one now.', parentId });
  await reader.api.post(commentsPath, { text: '대단해요!', parentId: reply.id });
  await reader.api.delete(`/comments/${parentId}`);
  await blockedMember.api.post(commentsPath, { text: 'Boring.' });
  await author.api.put(`/me/blocks/${blockedMember.user.id}`);

  await page.goto('/my/posts');
  await expect(page.getByText(post.title)).toBeVisible();
  await captureScreenshot('community-my-posts');
  await page.getByText(post.title).click();
  await expect(page.getByText('Fifty-one now.')).toBeVisible();
  await captureScreenshot('community-post-long-names');
  await pressButton(page, t('common.moreOptions'));
  await pressButton(page, t('common.delete'));
  await captureScreenshot('community-post-delete');
  await author.api.delete(`/posts/${post.id}`);
});

test('post by a blocked author', async ({ page, api, t, createMember, captureScreenshot }) => {
  const member = await createMember({ nickname: 'board_blocker', page });
  const post = await findPost(api, 'five cheap');
  await member.api.put(`/me/blocks/${post.author.id}`);

  await page.goto(`/posts/${post.id}`);
  await expect(page.getByText(t('community.post.blockedTitle'))).toBeVisible();
  await captureScreenshot('community-post-blocked');
});

test('hidden own post', async ({ page, api, t, createMember, captureScreenshot }) => {
  await createMember({ nickname: 'ridgewalker', page });
  const post = await api.get(`/posts/${(await findPost(api, 'five cheap')).id}`);
  await stubResponse(page, `http://localhost:4000/posts/${post.id}`, { ...post, hidden: true });

  await page.goto(`/posts/${post.id}`);
  await expect(page.getByText(t('community.post.hiddenMessage'))).toBeVisible();
  await captureScreenshot('community-post-hidden');
});
