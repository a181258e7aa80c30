import { doubleTap } from '../../support/taps';
import { button, expect, field } from '../support';
import { goTo, press, previewFile, section, sheet } from '../support/console';
import { test } from './fixtures';

test('a double tap does one thing, and Back or a reload asks before losing a form', async ({
  openConsole,
}) => {
  const page = await openConsole('matches?week=1');

  await test.step('week arrows count both taps', async () => {
    await button(page, 'Next week').dblclick();
    await expect(page).toHaveURL(/week=3$/);
  });

  await test.step('Import imports once', async () => {
    await previewFile(
      page,
      'members',
      'name,email,gender,club,position\nAl Ng,al@example.com,M,Ferry Road,GK',
    );
    const apply = button(page, 'Import 1 row');
    await expect(apply).toBeVisible();
    const sent: string[] = [];
    page.on('request', (request) => sent.push(request.url()));
    await apply.dblclick();
    await expect(section(page, 'Imported')).toContainText('New1');
    expect(sent.filter((url) => url.includes('import'))).toHaveLength(1);
  });

  const title = field(page, 'Title');
  await test.step('a sheet outlasts the second tap, and a double click selects a word', async () => {
    await goTo(page, 'League', 'Events');
    await doubleTap(button(page, 'Add an event'), () => expect(sheet(page)).toBeVisible());
    await title.fill('Quiz night');
    await title.dblclick({ position: { x: 10, y: 24 } });
    await page.keyboard.type('Film');
    await expect(title).toHaveValue('Film night');
  });

  await test.step('Back and a reload ask first', async () => {
    const goBack = () => page.evaluate(() => history.back());
    await goBack();
    await press(sheet(page), 'Keep editing');
    await expect(page).toHaveURL(/league\/events$/);

    const asked = page.waitForEvent('dialog');
    await page.evaluate(() => void setTimeout(() => location.reload()));
    const question = await asked;
    expect(question.type()).toBe('beforeunload');
    await question.dismiss();
    await expect(title).toHaveValue('Film night');

    await goBack();
    await press(sheet(page), 'Discard');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('League');
  });
});
