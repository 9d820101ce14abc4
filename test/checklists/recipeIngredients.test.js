import { screen } from '@testing-library/react-native';
import {
  createTestChecklist,
  listItemLabels,
  storeGuestChecklists,
} from '../support/checklistFixtures';
import { createTestRecipe, mockPost } from '../support/communityFixtures';
import { pressControl, renderApp } from '../support/renderApp';

beforeEach(async () => {
  const recipe = createTestRecipe({ title: 'Kimchi stew', ingredients: ['Kimchi', 'Tofu'] });
  mockPost(recipe);
  await storeGuestChecklists([createTestChecklist({ title: 'Lake', items: ['Tent', 'Kimchi'] })]);
  await renderApp({ path: `posts/${recipe.id}` });
  await pressControl('Add to a checklist');
});

test('adds the ingredients that the chosen checklist lacks', async () => {
  await pressControl(/Lake/);
  await pressControl('Open');

  expect(listItemLabels()).toEqual(['Tent', 'Kimchi', 'Tofu']);
});

test('adds the ingredients to a new checklist named after the recipe', async () => {
  await pressControl(/New checklist/);
  await pressControl('Open');

  expect(screen.getByRole('heading', { name: 'Kimchi stew' })).toBeOnTheScreen();
  expect(screen.getByText('0 of 2 packed')).toBeOnTheScreen();
});
