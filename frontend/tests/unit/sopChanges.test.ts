/** The comparison of two SOP versions. */
import { compareSteps } from '../../src/utils/sopChanges';

/** Each letter is a step. An upper-case letter is the same step with other text. */
function createSteps(letters: string) {
  return letters.split('').map((text, order) => ({
    id: text.toLowerCase(),
    order,
    text,
    mediaKey: null,
    mediaType: null,
    mediaDurationMs: null,
  }));
}

describe('compareSteps', () => {
  it.each([
    ['abcd', []],
    ['xabcd', ['x added']],
    ['aBcd', ['b changed']],
    ['acd', ['b removed']],
    ['bcda', ['a moved']],
    ['dabc', ['d moved']],
  ])('reports abcd to %s as %j', (letters, expectedChanges) => {
    const changes = compareSteps(createSteps('abcd'), createSteps(letters)).flatMap(
      ({ step, change }) => (change ? `${step.id} ${change}` : []),
    );

    expect(changes).toEqual(expectedChanges);
  });

  it('reports a step with new media as changed', () => {
    const baseSteps = createSteps('a');
    const steps = baseSteps.map((step) => ({ ...step, mediaKey: 'photo' }));

    expect(compareSteps(baseSteps, steps)).toMatchObject([{ change: 'changed' }]);
  });
});
