/** The limits that the SOP editor reports before it sends a request. */
import * as v from 'valibot';

import { createSopValues, SOP_SCHEMA } from '../../src/utils/sopForm';

function listErrors(stepCount: number, text: string) {
  const steps = Array.from({ length: stepCount }, () => ({
    id: crypto.randomUUID(),
    text,
    media: null,
  }));
  const { issues = [] } = v.safeParse(SOP_SCHEMA, {
    ...createSopValues(undefined, 'edit-id'),
    title: 'Van check',
    steps,
  });
  return issues.map(({ message }) => message);
}

describe('SOP_SCHEMA', () => {
  it('accepts 200 steps of 10,000 ASCII characters', () => {
    expect(listErrors(200, 'a'.repeat(10_000))).toEqual([]);
  });

  it.each([
    ['multi-byte characters', 70, 'क'],
    ['JSON escapes', 105, '"'],
  ])('rejects steps that exceed 2 MB because of %s', (_name, stepCount, character) => {
    expect(listErrors(stepCount, character.repeat(10_000))).toEqual([
      expect.stringContaining('2 MB'),
    ]);
  });
});
