import memoize from 'lodash-es/memoize';

import { getBoardCards, playPracticeMatch, waitForCorrectTarget } from '../drivers';
import { test } from './fixtures';

test('Home Positions', async ({ app: { t, ...app }, captureScreen }) => {
  const longName = 'ながい名前の定位置'.repeat(4);
  await app.open('sample=1');
  await app.press(t('layouts.title'));
  await app.press(t('layouts.new'));
  await app.find(t('layouts.name'), 'textbox').fill(longName);
  await app.pressInSheet(t('layouts.create'));
  await captureScreen('layout-new-error');
  await app.find(t('layouts.name'), 'textbox').fill(longName.slice(0, 30));
  await app.press(t('layouts.sources.empty'), 'radio');
  await app.pressInSheet(t('layouts.create'));
  await captureScreen('layout-editor-empty');
  await app.press(t('common.save'));
  await captureScreen('layouts');
  await app.press(t('layouts.actions', { name: longName.slice(0, 30) }));
  await captureScreen('layouts-menu');
  await app.pressInSheet(t('common.delete'));
  await captureScreen('layouts-delete');
  await app.pressInSheet(t('common.cancel'));
  await app.press('Tournament');
  await captureScreen('layout-editor');
  await app.page
    .getByRole('button', { name: /^New slot: Your side|^自陣.*に枠を追加/ })
    .last()
    .click();
  await captureScreen('layout-editor-full');
  await app.press(t('layouts.useSlot'));
  await app.press('あきの', 'checkbox');
  await app.press(t('picker.useCards', { count: 1 }));
  await app.press(t('common.save'));
  await captureScreen('layout-editor-duplicate');
});

test('Simulator', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.open('sample=1');
  await app.press(t('modes.simulator'));
  await app.press('10', 'radio');
  await captureScreen('simulator-setup');
  await app.press(t('board.deal'));
  await captureScreen('simulator-portrait');
  await app.rotateViewport();
  await app.press(t('board.read'));
  await (await waitForCorrectTarget(app, 1)).click();
  await captureScreen('landscape-simulator-hit');
  for (let readNumber = 2; readNumber <= 10; readNumber++) {
    await (await waitForCorrectTarget(app, readNumber)).click();
  }
  await app.rotateViewport();
  await app.find(t('board.dealAgain')).waitFor();
  await captureScreen('simulator-result');
  await app.press(t('common.close'));
  await app.press(t('board.showKimariji'), 'switch');
  await app.rotateViewport();
  await app.press(t('board.deal'));
  await captureScreen('landscape-simulator-kimariji');
});

test('Blind', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.open();
  await app.press(t('modes.blind'));
  await captureScreen('blind-setup');
  await app.rotateViewport();
  await app.press(t('board.deal'));
  await captureScreen('landscape-blind-memorise');
  await app.press(t('board.ready'));
  await waitForCorrectTarget(app, 1);
  await getBoardCards(app).first().click();
  await captureScreen('landscape-blind-miss');
  await app.press(t('session.pause'));
  await captureScreen('landscape-blind-paused');
});

test('Practice Match', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.open('sample=1');
  await app.press(t('modes.practiceMatch'));
  await app.press(t('home.boardSize', { cardCount: 8 }), 'radio');
  await captureScreen('practice-setup');
  await app.press(t('board.deal'));
  await captureScreen('practice-portrait');
  await app.rotateViewport();
  await captureScreen('landscape-practice-memorise');
  await app.press(t('common.start'));
  await playPracticeMatch(app, {
    onState: memoize(stateName => captureScreen(`landscape-practice-${stateName}`)),
  });
  await app.rotateViewport();
  await captureScreen('practice-review');
});
