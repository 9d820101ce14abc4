import { isReplyToReply, listThreadedComments } from '../../src/utils/commentThreads';
import { POST_SCHEMAS } from '../../src/utils/postDrafts';
import { parseInstructions } from '../../src/utils/recipes';
import { createTestComment } from '../support/communityFixtures';
import { createPage } from '../support/mockServer';

describe('parseInstructions', () => {
  test('numbers every line of an unnumbered body', () => {
    expect(parseInstructions('Chop.\n\n1.5 litres of water go in.')).toEqual([
      { stepNumber: 1, text: 'Chop.' },
      { stepNumber: 2, text: '1.5 litres of water go in.' },
    ]);
  });

  test("keeps the author's numbers and treats other lines as notes", () => {
    expect(parseInstructions('A family recipe.\n1. Chop.\n2) Fry.')).toEqual([
      { stepNumber: null, text: 'A family recipe.' },
      { stepNumber: 1, text: 'Chop.' },
      { stepNumber: 2, text: 'Fry.' },
    ]);
  });
});

test.each(['', '0', '1.5', '1441', 'ten'])('rejects %j as cookMinutes', (cookMinutes) => {
  expect(() => POST_SCHEMAS.recipe.validateSyncAt('cookMinutes', { cookMinutes })).toThrow(
    'Enter whole minutes from 1 to 1,440.',
  );
});

describe('comment threads', () => {
  const question = createTestComment();
  const remark = createTestComment();
  const answer = createTestComment({ parent: question });

  test('sorts a locally added reply into its thread', () => {
    const pages = [createPage([question, remark, answer])];

    expect(listThreadedComments(pages)).toEqual([question, answer, remark]);
  });

  test('lists a comment once when a later page repeats it', () => {
    const pages = [createPage([question, remark]), createPage([remark])];

    expect(listThreadedComments(pages)).toEqual([question, remark]);
  });

  test('omits a deleted comment without replies', () => {
    const pages = [createPage([question, { ...remark, status: 'deleted' }])];

    expect(listThreadedComments(pages)).toEqual([question]);
  });

  test('distinguishes a reply to a reply from a reply to the first comment', () => {
    const followUp = createTestComment({ parent: answer });
    const comments = [question, answer, followUp];

    expect(comments.filter((comment) => isReplyToReply(comment, comments))).toEqual([followUp]);
  });
});
