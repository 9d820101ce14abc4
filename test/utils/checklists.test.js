import { CHECKLIST_TEMPLATES } from '../../src/config/checklistTemplates';
import { resources } from '../../src/locales/resources';
import { createCopyTitle, createTextFile, getMovedOrder } from '../../src/utils/checklists';

test('shortens a 60-character title so that its copy stays within the limit', () => {
  expect(createCopyTitle('⛺🏕'.repeat(30))).toBe(`${'⛺🏕'.repeat(26)}… (copy)`);
});

test('names the text file of a title without letters "checklist"', () => {
  expect(createTextFile({ title: '../⛺', items: [] }).fileName).toBe('checklist.txt');
});

test('moves a checklist before the first one', () => {
  const checklists = [{ order: 1 }, { order: 2 }];

  expect(getMovedOrder(checklists, 1, 0)).toBeLessThan(1);
});

test.each(['en', 'ko'])('%s has a label for exactly the items of the templates', (language) => {
  const itemKeys = Object.values(CHECKLIST_TEMPLATES)
    .flatMap((template) => Object.values(template.items))
    .flatMap(Object.keys);

  const labelKeys = Object.keys(resources[language].translation.checklists.templateItems);

  expect(new Set(labelKeys)).toEqual(new Set(itemKeys));
});
