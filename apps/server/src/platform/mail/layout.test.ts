import { expect, test } from 'vitest';
import { layOut } from './layout';

test("users' text stays text, wherever it stands", () => {
  const typed = '"><b>Tom & Jo';
  const { text, html } = layOut(
    typed,
    {
      subject: typed,
      paragraphs: [typed],
      items: [{ title: typed, body: typed }],
      code: typed,
      button: { label: typed, url: `https://league.test/${typed}` },
      notes: [typed],
      unsubscribeUrl: `https://league.test/${typed}`,
    },
    { name: typed },
  );
  expect(html).not.toContain('<b>');
  expect(html.match(/&quot;&gt;&lt;b&gt;Tom &amp; Jo/g)).toHaveLength(11);
  expect(text.match(/"><b>Tom & Jo/g)).toHaveLength(10);
});
