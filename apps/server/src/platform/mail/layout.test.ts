import { expect, test } from 'vitest';
import { layOut } from './layout';

test("users' text stays text, wherever it stands", () => {
  const typed = '"><b>Tom & Jo';
  const { text, html } = layOut(
    typed,
    {
      subject: typed,
      paragraphs: [typed],
      code: typed,
      button: { label: typed, url: `https://league.test/${typed}` },
      notes: [typed],
    },
    { name: typed },
  );
  expect(html).not.toContain('<b>');
  expect(html.match(/&quot;&gt;&lt;b&gt;Tom &amp; Jo/g)).toHaveLength(8);
  expect(text.match(/"><b>Tom & Jo/g)).toHaveLength(7);
});
