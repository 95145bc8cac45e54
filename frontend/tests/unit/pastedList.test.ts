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
    ['Word arrows', '\uF0D8\tTyres\r\n\uF0D8\tLights\r\n'],
    ['letters', 'a. Tyres\nb. Lights'],
    ['capital letters in brackets', '(A) Tyres\n(B) Lights'],
    ['letters that are also Roman numerals', 'h) Tyres\ni) Lights'],
    ['Roman numerals', 'iii. Tyres\niv. Lights'],
    ['clause numbers', '5.1 Tyres\n5.2 Lights'],
    ['colons', '1: Tyres\n2: Lights'],
    ['full stops and brackets', '1.) Tyres\n2.) Lights'],
    ['numbers and hyphens', '1- Tyres\n2- Lights'],
    ['a skipped number', '1. Tyres\n3. Lights'],
    ['step labels on their own lines', 'Step 1\n\nTyres\n\nStep 2\n\nLights'],
    ['hyphens without a space', '-Tyres\n-Lights'],
    ['check marks', '✔️ Tyres\n✅ Lights'],
    ['repeated Markdown numbers', '1. Tyres\n1. Lights'],
    ['Markdown checkboxes', '- [ ] Tyres\n- [x] Lights'],
    ['Markdown bold', '**Step 1:** Tyres\n**Step 2:** **Lights**'],
    ['Markdown headings and rules', '### 1. Tyres\n\n---\n\n### 2. Lights'],
  ])('splits a list with %s', (_name, text) => {
    expect(splitPastedList('', text)).toEqual(['Tyres', 'Lights']);
  });

  it.each([
    [
      'indented numbers',
      '1. Lights\n   1. front\n   2. rear\n2. Horn',
      'Lights\n1. front\n2. rear',
    ],
    ['unindented hyphens', '1. Lights\n- front\n- rear\n2. Horn', 'Lights\n- front\n- rear'],
    [
      'Word sub-letters',
      '1.\tLights\r\na.\tfront\r\nb.\trear\r\n2.\tHorn',
      'Lights\na. front\nb. rear',
    ],
    [
      'Word sub-bullets',
      '•\tLights\r\no\tfront\r\n\uF0A7\tleft\r\n•\tHorn',
      'Lights\n• front\n• left',
    ],
    ['unindented hollow bullets', '• Lights\n◦ front\n◦ rear\n• Horn', 'Lights\n• front\n• rear'],
    [
      'Google Docs sub-bullets',
      '* Lights\n   * front\n   * rear\n* Horn',
      'Lights\n* front\n* rear',
    ],
    ['a Word manual line break', '1.\tLights\vBoth sides\r\n2.\tHorn', 'Lights\nBoth sides'],
    ['a following paragraph', '1. Lights\n\nAsk for help\n\n2. Horn', 'Lights\n\nAsk for help'],
    ['a leading decimal', '1. 2.5 litres of oil\n2. Horn', '2.5 litres of oil'],
    [
      'lines that start with decimals',
      '1. Add\n2.5 litres\n2.6 L if cold\n2. Horn',
      'Add\n2.5 litres\n2.6 L if cold',
    ],
    [
      'a number that is out of sequence',
      '1. Inflate to\n40. Then wait\n2. Horn',
      'Inflate to\n40. Then wait',
    ],
    [
      'a reference to a step',
      'Step 1: Skip\nstep 2 at night\nStep 2: Horn',
      'Skip\nstep 2 at night',
    ],
    ['the title of the list', '# Van check\n1. Lights\n2. Horn', 'Van check\nLights'],
    [
      'bullets above a numbered list',
      'Wear:\n- gloves\n- boots\n\n1. Lights\n2. Horn',
      'Wear:\n- gloves\n- boots\n\nLights',
    ],
  ])('keeps %s in the first entry', (_name, text, expectedEntry) => {
    expect(splitPastedList('', text)).toEqual([expectedEntry, 'Horn']);
  });

  it('joins lines that were wrapped at the page width', () => {
    const firstLine = 'Open the bonnet and fill the washer tank with';
    expect(splitPastedList('', `1. ${firstLine}\n   2.5 litres of fluid.\n2. Horn`)).toEqual([
      `${firstLine} 2.5 litres of fluid.`,
      'Horn',
    ]);
  });

  it('puts a heading between two lists into the entry below it', () => {
    expect(splitPastedList('', '1. Tyres\n2. Lights\n\nWith the engine on\n1. Horn')).toEqual([
      'Tyres',
      'Lights',
      'With the engine on\nHorn',
    ]);
  });

  it.each([
    ['typed on the line above', 'Park\n', 'Park\n- Tyres\n- Lights'],
    ['typed on the same line', 'Park', 'Park1. Tyres\n2. Lights'],
    ['whose marker the selection missed', '', 'Park\n2. Tyres\n3. Lights'],
  ])('makes an entry of leading text %s', (_name, previousText, text) => {
    expect(splitPastedList(previousText, text)).toEqual(['Park', 'Tyres', 'Lights']);
  });

  it('splits a list that replaces another list', () => {
    expect(splitPastedList('- Oil\n- Horn', '- Tyres\n- Lights')).toEqual(['Tyres', 'Lights']);
  });

  it.each([
    ['plain lines', '', 'Check the tyres.\nUse the gauge.'],
    ['negative numbers', '', '-18 in the freezer\n-2 in the chiller'],
    ['decimals', '', '1.5 Litres of oil\n2.5 Litres of water'],
    ['times', '', '6:30 open\n7:00 first delivery'],
    ['ranges', '', '1 - 2 minutes if warm\n2 - 3 minutes if cold'],
    ['initials', '', 'A. Smith\nJ. Jones'],
    ['a line break typed between two entries', '1. Tyres 2. Lights', '1. Tyres \n2. Lights'],
    ['a list that is being typed', '- Tyres\n-Lights', '- Tyres\n- Lights'],
  ])('returns null for %s', (_name, previousText, text) => {
    expect(splitPastedList(previousText, text)).toBeNull();
  });
});
