/** Lists as people paste them into an SOP step. */
import { splitPastedList } from '../../src/utils/pastedList';

describe('splitPastedList', () => {
  it.each([
    ['numbers', '1. Tyres\n2. Lights'],
    ['numbers without a space', '1.Tyres\n2.Lights'],
    ['brackets, CRLF and blank lines', '1) Tyres\r\n\r\n2) Lights\r\n'],
    ['step labels', 'Step 1: Tyres\nSTEP 2 - Lights'],
    ['spreadsheet cells', '1\tTyres\n2\tLights'],
    ['right-aligned numbers', ' 9. Tyres\n10. Lights'],
    ['an indent that the selection missed', '1. Tyres\n    2. Lights'],
    ['hyphens', '- Tyres\n- Lights'],
    ['indented bullets', '\t•\tTyres\n\t•\tLights'],
    ['bullets whose first indent the selection missed', '• Tyres\n\t• Lights'],
    ['Word bullets', '\uF0B7\u00A0Tyres\n\uF0B7\u00A0Lights'],
  ])('splits a list with %s', (_name, text) => {
    expect(splitPastedList('', text)).toEqual(['Tyres', 'Lights']);
  });

  it('keeps wrapped lines and nested entries with their entry', () => {
    expect(splitPastedList('', '1. Add oil\n1.5 litres\n2. Lights\n- front\n   1. left')).toEqual(['Add oil\n1.5 litres', 'Lights\n- front\n1. left']);
  });

  it('keeps the text before the list as the first entry', () => {
    expect(splitPastedList('Park\n', 'Park\n- Tyres\n- Lights')).toEqual(['Park', 'Tyres', 'Lights']);
  });

  it.each([
    ['plain lines', '', 'Check the tyres.\nUse the gauge.'],
    ['negative numbers', '', '-18 in the freezer\n-2 in the chiller'],
    ['a list that is being typed', '- Tyres\n-Lights', '- Tyres\n- Lights'],
  ])('returns null for %s', (_name, previousText, text) => {
    expect(splitPastedList(previousText, text)).toBeNull();
  });
});
