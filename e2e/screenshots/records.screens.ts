import { test } from './fixtures';

test('empty states', async ({ app: { t, ...app }, captureScreen }) => {
  await app.open();
  await captureScreen('home-empty');
  for (const area of ['layouts', 'matches', 'stats', 'review'] as const) {
    await app.press(t(`${area}.title`));
    await captureScreen(`${area}-empty`);
    await app.press(t('common.back'));
  }
});

test('Stats', async ({ app: { t, ...app }, page, captureScreen }) => {
  await app.open('sample');
  await app.press(t('stats.title'));
  await page.locator('canvas').waitFor();
  await captureScreen('stats');
  await app.find(t('stats.bestFlow'), 'heading').evaluate(heading => heading.scrollIntoView());
  await captureScreen('stats-groups');
  await app.press(t('stats.tabs.matches'), 'radio');
  await captureScreen('stats-matches');
  await app.press(t('stats.tabs.cards'), 'radio');
  await app.press(t('stats.sorts.accuracy'), 'radio');
  await captureScreen('stats-cards');
  await app.press('あさぼらけう');
  await captureScreen('card-detail');
  await app.find(t('cardDetail.figures'), 'heading').evaluate(heading => heading.scrollIntoView());
  await captureScreen('card-detail-end');
  await app.press(t('common.back'));
  await app.press(t('stats.modeLabel', { mode: t('modes.trainerTorifuda') }));
  await captureScreen('stats-mode');
});

test('Matches', async ({ app: { t, ...app }, page, captureScreen }) => {
  await app.open('sample');
  await app.press(t('matches.title'));
  await captureScreen('matches');
  await app.press(/New Year Cup/);
  await captureScreen('match-editor');
  await app.press(t('matches.date'));
  await captureScreen('match-calendar');
  await page.getByRole('dialog').getByRole('radio', { checked: true }).click();
  await app.press(t('matches.deleteMatch'));
  await captureScreen('match-delete');
  await app.pressInSheet(t('common.cancel'));
  await app.find(t('matches.opponent'), 'textbox').fill('長'.repeat(41));
  await app.find(t('matches.fouls'), 'textbox').fill('100');
  await app.press(t('common.save'));
  await captureScreen('match-editor-errors');
  await app.press(t('common.back'));
  await captureScreen('match-discard');
  await app.pressInSheet(t('forms.keepEditing'));
  await app.find(t('matches.opponent'), 'textbox').fill('長'.repeat(40));
  await app.find(t('matches.event'), 'textbox').fill('W'.repeat(60));
  await app.find(t('matches.fouls'), 'textbox').fill('99');
  await app.press(t('common.save'));
  await captureScreen('matches-long-text');
});

test('Settings', async ({ app: { t, ...app }, page, captureScreen }) => {
  async function chooseFile(path: string) {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      app.press(t('backup.restore')),
    ]);
    await fileChooser.setFiles(path);
  }

  await app.open('sample');
  await app.press(t('settings.title'));
  await captureScreen('settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.press(t('backup.export')),
  ]);
  await app.press(t('settings.clear'));
  await captureScreen('settings-clear');
  await app.pressInSheet(t('settings.clearConfirm'));
  await chooseFile('app.json');
  await captureScreen('settings-restore-error');
  await app.pressInSheet(t('common.close'));
  await chooseFile(await download.path());
  await app.find(t('backup.confirmTitle'), 'heading').waitFor();
  await captureScreen('settings-restore');
  await app.pressInSheet(t('common.cancel'));
  await app.press(t('settings.about'));
  await captureScreen('settings-about');
});

for (const [kind, storedVersion] of [
  ['newerData', '99'],
  ['storage', '{'],
] as const) {
  test(`the ${kind} error screen`, async ({ app: { t, find }, page, captureScreen }) => {
    await page.addInitScript(
      value => localStorage.setItem('highestSchemaVersion', value),
      storedVersion,
    );
    await page.goto('/');
    await find(t(`errors.${kind}.title`), 'heading').waitFor();
    await captureScreen(`error-${kind}`);
  });
}
