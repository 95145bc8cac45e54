/** Rich text that is pasted into a playbook page. */
import { convertPastedHtml } from '../../src/utils/pastedHtml';

function createWordListItem(level: number, marker: string, text: string) {
  return `<p class=MsoListParagraph style='text-indent:-18pt;mso-list:\nl0 level${level} lfo1'><![if !supportLists]><span style='mso-list:Ignore'>${marker}<span>&nbsp; </span></span><![endif]>${text}<o:p></o:p></p>\n`;
}

describe('convertPastedHtml', () => {
  it('converts the styles of Google Docs to tags', () => {
    const clipboardHtml =
      '<meta charset="utf-8"><b style="font-weight:normal;" id="docs-internal-guid-1"><h1><span style="font-weight:400">Fire</span></h1>' +
      '<ul><li><p><span style="color:#000;font-weight:700">Never</span><span> use the </span><span style="font-style:italic">lift</span></p></li></ul></b><br class="Apple-interchange-newline">';

    expect(convertPastedHtml(clipboardHtml)).toBe(
      '<h2>Fire</h2><ul><li><b>Never</b> use the <i>lift</i></li></ul>',
    );
  });

  it("converts Word's list paragraphs to nested lists", () => {
    const clipboardHtml =
      createWordListItem(1, '3.', 'Lights') +
      createWordListItem(2, 'o', 'front') +
      createWordListItem(1, '4.', 'Horn');

    expect(convertPastedHtml(`${clipboardHtml}<p><o:p>&nbsp;</o:p></p><p>Sign</p>`)).toBe(
      '<ol start="3"><li>Lights</li><ul><li>front</li></ul><li>Horn</li></ol><p>Sign</p>',
    );
  });

  it.each([
    '<p>Keep it &lt; 5 °C &amp; dry</p>',
    '<a href="https://example.com/?a=1&amp;b=2">Map</a>',
    '<ol start="4"><li>Horn</li></ol>',
    '<table><tbody><tr><th>Oil</th><td></td></tr></tbody></table>',
  ])('keeps %s', (clipboardHtml) => {
    expect(convertPastedHtml(clipboardHtml)).toBe(clipboardHtml);
  });

  it.each([
    ['<span style="white-space: pre-wrap">A\nB</span>', 'A<br>B'],
    ['10<span style="vertical-align:super">3</span>', '10<sup>3</sup>'],
    ['<span style="text-decoration:line-through">8</span> 5 °C', '<s>8</s> 5 °C'],
    [
      '<html><head><style>p{}</style></head><body><!--StartFragment-->A<script>run()</script></body></html>',
      'A',
    ],
    ['<p onclick="run()">A<img src="photo.png" onerror="run()"></p>', '<p>A</p>'],
    ['<a href="javascript:run()">A</a> <a href="rules.html">B</a>', 'A B'],
  ])('reduces %s to %s', (clipboardHtml, expectedHtml) => {
    expect(convertPastedHtml(clipboardHtml)).toBe(expectedHtml);
  });
});
