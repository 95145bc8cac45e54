/** Link addresses as people type them in the playbook editor. */
import { parseLinkAddress } from '../../src/utils/linkAddress';

describe('parseLinkAddress', () => {
  it.each([
    [' example.com/rules?page=2 ', 'https://example.com/rules?page=2'],
    ['Https://example.com/Rules', 'https://example.com/Rules'],
    ['http://intranet', 'http://intranet'],
    ['office@example.com', 'mailto:office@example.com'],
    ['+1 (202) 555-0100', 'tel:+12025550100'],
    ['+44 (0)20 7946 0000', 'tel:+442079460000'],
    ['999', 'tel:999'],
    ['javascript:run()', null],
    ['the office', null],
    ['', null],
  ])('parses "%s" as %s', (text, expectedUrl) => {
    expect(parseLinkAddress(text)).toBe(expectedUrl);
  });
});
