import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import {
  createTestChecklist,
  listItemLabels,
  storeGuestChecklists,
} from '../support/checklistFixtures';
import { fakeAdapters } from '../support/fakeAdapters';
import { setOnline } from '../support/fakeDevice';
import { enterText, pressControl, renderApp, restartApp } from '../support/renderApp';

async function openChecklist(fields) {
  const checklist = createTestChecklist(fields);
  await storeGuestChecklists([checklist]);
  await renderApp({ path: `checklists/${checklist.id}` });
  return checklist;
}

async function openChecklists(titles) {
  await storeGuestChecklists(titles.map((title, order) => createTestChecklist({ title, order })));
  await renderApp({ path: 'checklists' });
}

function listChecklistTitles() {
  return screen
    .queryAllByRole('button', { name: /^Options for / })
    .map((button) => button.props.accessibilityLabel.replace('Options for ', ''));
}

describe('checklists', () => {
  test('creates a blank checklist', async () => {
    await openChecklists([]);

    await pressControl('New checklist');
    await pressControl('Create checklist');

    expect(screen.getByText('What are you bringing?')).toBeOnTheScreen();
  });

  test('creates a checklist from a template, named after it', async () => {
    await openChecklists([]);

    await pressControl('New checklist');
    await pressControl(/Winter camping/, 'radio');
    await pressControl('Create checklist');

    expect(screen.getByRole('heading', { name: 'Winter camping' })).toBeOnTheScreen();
    expect(listItemLabels()).toContain('Snow shovel');
  });

  test('keeps a typed name when a template is picked', async () => {
    await openChecklists([]);
    await pressControl('New checklist');

    await enterText('Name', 'Seorak in May');
    await pressControl(/Backpacking/, 'radio');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Seorak in May');
  });

  test('explains the limit instead of creating a 31st checklist', async () => {
    await openChecklists(times(30, String));

    await pressControl('New checklist');
    await pressControl('Create checklist');

    expect(screen.getByText(/You can keep up to 30 checklists/)).toBeOnTheScreen();
  });

  test('renames a checklist', async () => {
    await openChecklists(['Lake']);

    await pressControl('Options for Lake');
    await pressControl('Rename');
    await enterText('Name', ' River ');
    await pressControl('Save');

    expect(listChecklistTitles()).toEqual(['River']);
  });

  test('deletes a checklist after a confirmation', async () => {
    await openChecklists(['Lake', 'Beach']);

    await pressControl('Options for Lake');
    await pressControl('Delete');
    await pressControl('Delete checklist');

    await restartApp({ path: 'checklists' });
    expect(listChecklistTitles()).toEqual(['Beach']);
  });

  test('reorders checklists by dragging', async () => {
    await openChecklists(['Lake', 'Beach', 'Ridge']);

    fireEvent(screen.getByText('Ridge'), 'reorder', { from: 2, to: 1 });

    expect(listChecklistTitles()).toEqual(['Lake', 'Ridge', 'Beach']);
  });

  test('moves a checklist without dragging', async () => {
    await openChecklists(['Lake', 'Beach']);

    await pressControl('Options for Lake');
    await pressControl('Move down');

    expect(listChecklistTitles()).toEqual(['Beach', 'Lake']);
  });

  test('opens a duplicate with its items unchecked', async () => {
    await openChecklist({ title: 'Lake', items: [{ label: 'Tent', checked: true }] });

    await pressControl('More options');
    await pressControl('Duplicate');

    expect(screen.getByRole('heading', { name: 'Lake (copy)' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Tent' })).not.toBeChecked();
  });

  test('shares a checklist as a text file', async () => {
    const items = [
      { label: 'Tent', checked: true },
      { label: 'Gas', qty: 3, category: 'kitchen' },
    ];
    await openChecklist({ title: '가평 5/22', items });
    fakeAdapters.fileSharing.shareTextFile.mockResolvedValue();

    await pressControl('More options');
    await pressControl('Share as a text file');

    expect(fakeAdapters.fileSharing.shareTextFile).toHaveBeenCalledWith({
      fileName: '가평-5-22.txt',
      text: '가평 5/22\n\nShelter\n[x] Tent\n\nKitchen\n[ ] Gas × 3\n',
    });
  });

  test('says that changes are saved on the phone while offline', async () => {
    await openChecklist();

    await setOnline(false);

    expect(screen.getByText('Offline. Changes are saved on this phone.')).toBeOnTheScreen();
  });

  test('says that a linked checklist does not exist', async () => {
    await renderApp({ path: 'checklists/unknown' });

    expect(screen.getByText('This no longer exists.')).toBeOnTheScreen();
  });
});

describe('items', () => {
  test('adds an item to the end of the selected category', async () => {
    await openChecklist({ items: ['Tent', { label: 'Stove', category: 'kitchen' }] });

    await enterText('Add an item', 'Mallet');
    await pressControl('Shelter');
    await pressControl('Add');

    expect(listItemLabels()).toEqual(['Tent', 'Mallet', 'Stove']);
  });

  test('does not add a label of 61 characters', async () => {
    await openChecklist();

    await enterText('Add an item', 'a'.repeat(61));

    expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
  });

  test('keeps the typed text when the checklist is full', async () => {
    await openChecklist({ items: times(200, String) });

    await enterText('Add an item', 'Mallet');
    await pressControl('Add');

    expect(screen.getByText('A checklist holds up to 200 items.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('Mallet');
  });

  test('counts a checked item in the progress', async () => {
    await openChecklist({ items: ['Tent', 'Mallet'] });

    await pressControl('Tent', 'checkbox');

    expect(screen.getByText('1 of 2 packed')).toBeOnTheScreen();
  });

  test('keeps edits across a restart', async () => {
    const checklist = await openChecklist({ items: ['Tent'] });
    await pressControl('Tent', 'checkbox');

    await restartApp({ path: `checklists/${checklist.id}` });

    expect(screen.getByRole('checkbox', { name: 'Tent' })).toBeChecked();
  });

  test('unchecks all items', async () => {
    await openChecklist({ items: [{ label: 'Tent', checked: true }, 'Mallet'] });

    await pressControl('Uncheck all');

    expect(screen.getByText('0 of 2 packed')).toBeOnTheScreen();
  });

  test('undoes Uncheck all', async () => {
    await openChecklist({ items: [{ label: 'Tent', checked: true }, 'Mallet'] });
    await pressControl('Uncheck all');

    await pressControl('Undo');

    expect(screen.getByText('1 of 2 packed')).toBeOnTheScreen();
  });

  test.each(['Done', 'Close'])('%s saves a new label', async (buttonName) => {
    await openChecklist({ items: ['Tent', 'Mallet'] });

    await pressControl('Edit Tent');
    await enterText('Item', 'Dome tent');
    await pressControl(buttonName);

    expect(listItemLabels()).toEqual(['Dome tent', 'Mallet']);
  });

  test('does not save a blank label', async () => {
    await openChecklist({ items: ['Tent'] });

    await pressControl('Edit Tent');
    await enterText('Item', '  ');
    await pressControl('Done');

    expect(screen.getByText('This can’t be empty.')).toBeOnTheScreen();
  });

  test('shows a quantity above 1', async () => {
    await openChecklist({ items: [{ label: 'Deck pegs', qty: 11 }] });

    await pressControl('Edit Deck pegs');
    await pressControl('Increase Quantity');
    await pressControl('Done');

    expect(screen.getByText('× 12')).toBeOnTheScreen();
  });

  test('moves an item to a new category', async () => {
    await openChecklist({ items: ['Lead', 'Tent'] });

    await pressControl('Edit Lead');
    await pressControl('+ New');
    await enterText('Category name', 'Dog');
    await pressControl('Done');

    expect(screen.getByRole('heading', { name: 'Dog' })).toBeOnTheScreen();
    expect(listItemLabels()).toEqual(['Tent', 'Lead']);
  });

  test('deletes an item', async () => {
    await openChecklist({ items: ['Tent', 'Pegs'] });

    await pressControl('Edit Pegs');
    await pressControl('Delete');

    expect(listItemLabels()).toEqual(['Tent']);
  });

  test('Undo restores a deleted item to its position', async () => {
    await openChecklist({ items: ['Tent', 'Pegs', 'Mallet'] });
    await pressControl('Edit Pegs');
    await pressControl('Delete');

    await pressControl('Undo');

    expect(listItemLabels()).toEqual(['Tent', 'Pegs', 'Mallet']);
  });

  test('an item dragged above the first header joins the first category', async () => {
    await openChecklist({ items: ['Tent', { label: 'Stove', category: 'kitchen' }] });

    // The rows are: Shelter, Tent, Kitchen, Stove.
    fireEvent(screen.getByText('Stove'), 'reorder', { from: 3, to: 0 });

    expect(listItemLabels()).toEqual(['Stove', 'Tent']);
    expect(screen.queryByRole('heading', { name: 'Kitchen' })).toBeNull();
  });

  test('moves an item without dragging', async () => {
    await openChecklist({ items: ['Tent', 'Pegs', 'Mallet'] });

    await pressControl('Edit Tent');
    await pressControl('Move down');
    await pressControl('Done');

    expect(listItemLabels()).toEqual(['Pegs', 'Tent', 'Mallet']);
  });
});
