/** Validation and conversion of the form that defines one checklist item. */

import * as v from 'valibot';

import {
  buildItemDefinition,
  CHECKLIST_ITEM_SCHEMA,
  createItemFormValues,
  NEW_CHECKLIST_ITEM,
} from '../../src/utils/checklistItemForm';

const VALUES = createItemFormValues({ ...NEW_CHECKLIST_ITEM, label: 'Fridge' });

it.each([
  [{ label: ' ' }, ['label']],
  [{ kind: 'number', expectedMin: 0, expectedMax: 5, min: -30, max: 40 }, []],
  [{ kind: 'number', expectedMin: 5, expectedMax: 0 }, ['expectedMax']],
  [{ kind: 'number', min: 5, max: 0 }, ['max']],
  [{ kind: 'number', expectedMax: 5, max: 4 }, ['max']],
  [{ kind: 'number', min: NaN }, ['min']],
  [{ kind: 'choice', optionsText: 'Full\n Full \n' }, ['optionsText']],
  [{ kind: 'tick', min: NaN, optionsText: 'Full' }, []],
])('reports errors of %j on %j', (fields, expectedPaths) => {
  const { issues = [] } = v.safeParse(CHECKLIST_ITEM_SCHEMA, { ...VALUES, ...fields });

  expect(issues.map((issue) => v.getDotPath(issue))).toEqual(expectedPaths);
});

it('keeps only the fields of the chosen kind', () => {
  const definition = buildItemDefinition({
    ...VALUES,
    kind: 'choice',
    optionsText: ' Full\n\nEmpty ',
    unit: '°C',
    max: 5,
  });

  expect(definition).toEqual({
    ...NEW_CHECKLIST_ITEM,
    label: 'Fridge',
    kind: 'choice',
    options: ['Full', 'Empty'],
  });
});
