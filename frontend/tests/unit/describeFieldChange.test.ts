/** The wording of old and new values in a task's History. */
import { describeFieldChange } from '../../src/components/history/describeFieldChange';

const formatters = {
  formatDateTime: (timestamp: string) => timestamp.slice(11, 16),
  formatNumber: (value: number) => String(value),
  getMemberName: (memberId: string) => `Member ${memberId}`,
  getAssetName: (assetId: string) => `Van ${assetId}`,
  getSopTitle: (sopId: string) => `Procedure ${sopId}`,
};

const HORN = { id: '1', label: 'Horn', kind: 'tick', checked: true };
const LIGHTS = { id: '2', label: 'Lights', kind: 'tick', checked: false };

it.each([
  ['checked', false, true, ['Ticked']],
  ['numberValue', 0, null, ['0 → Cleared']],
  ['result', 'not_checked', 'pass', ['Could not check → Pass']],
  ['photoKey', 'a', 'b', ['Photo replaced']],
  ['dueAt', '2027-03-01T17:00:00Z', '2027-03-01T18:00:00Z', ['Due: 17:00 → 18:00']],
  ['assigneeId', 'A', 'B', ['Assignee: Member A → Member B']],
  ['assetId', '2', '3', ['Asset: Van 2 → Van 3']],
  ['sopId', null, '1', ['SOP: Procedure 1']],
  ['isPrivate', false, true, ['Private: No → Yes']],
  ['followerIds', ['A'], ['B'], ['Member B now follows', 'Member A no longer follows']],
  ['checklistItems', [HORN], [LIGHTS], ['Removed “Horn” (answer was: Ticked)', 'Added “Lights”']],
  ['checklistItems', [HORN, LIGHTS], [LIGHTS, HORN], ['Reordered the checklist']],
])('describes a change of %s', (field, oldValue, newValue, expectedLines) => {
  expect(describeFieldChange({ field, oldValue, newValue }, formatters)).toEqual(expectedLines);
});
