import { startDrag, typeAnswers, waitForFrame, waitForQuestion } from '../drivers';
import { getCenter } from '../fixtures';
import { test } from './fixtures';

test('Trainer Setup and the Picker', async ({ app: { t, ...app }, captureScreen }) => {
  await app.open('sample');
  await captureScreen('home');
  await app.press(t('trainer.title'));
  await captureScreen('trainer-setup');
  await app.press(t('picker.title'));
  await app.find(t('picker.search'), 'textbox').fill('o');
  await app.press('おく', 'checkbox');
  await captureScreen('picker');
  await app.find(t('picker.search'), 'textbox').fill('ん');
  await captureScreen('picker-empty');
  await app.press(t('common.close'));
  await app.press(t('cards.syllableCount', { count: 1 }), 'checkbox');
  await app.press(t('cards.weakOnly'), 'switch');
  await captureScreen('trainer-setup-disabled');
});

test('Trainer run', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await app.open();
  await app.press(t('trainer.title'));
  await app.press('20', 'radio');
  await app.press(t('common.start'));
  await waitForQuestion(app, 1);
  await page.keyboard.insertText('ん');
  await page.keyboard.press('Enter');
  await captureScreen('trainer-run');
  await app.press(t('trainer.skip'));
  await captureScreen('trainer-run-skipped');
  await app.press(t('common.close'));
  await captureScreen('trainer-run-leave');
  await app.pressInSheet(t('session.stay'));
  await app.press(t('session.pause'));
  await captureScreen('trainer-run-paused');
  await app.press(t('session.resume'));
  await app.press(t('common.next'));
  await typeAnswers(app, 2, 20);
  await app.find(t('result.runAgain')).waitFor();
  await captureScreen('trainer-result');
});

test('kana pad', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.open();
  await app.press(t('trainer.title'));
  await app.press(t('trainer.prompts.torifuda'), 'radio');
  await app.press(t('trainer.inputMethods.pad'), 'radio');
  await app.press(t('common.start'));
  await waitForQuestion(app, 1);
  await app.press('ら');
  await startDrag(app, app.find('な'), -40, 0);
  await captureScreen('trainer-run-pad');
});

test('Card Flow', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.open('sample=1');
  await app.press(t('modes.flow'));
  await app.press(t('flow.modes.say'), 'radio');
  await app.press(t('flow.invertsCards'), 'switch');
  await captureScreen('flow-setup');
  await app.press(t('common.start'));
  await captureScreen('flow-countdown');
  await waitForQuestion(app, 1);
  await app.press(t('flow.missed'));
  await captureScreen('flow-run');
  const { x, y } = await getCenter(app.find(t('flow.knewIt')));
  for (let cardNumber = 2; cardNumber <= 100; cardNumber++) {
    await waitForFrame(app);
    await app.page.mouse.click(x, y);
  }
  await app.find(t('result.runAgain')).waitFor();
  await captureScreen('flow-result');
});

test('Kimariji Change', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.open();
  await app.press(t('modes.kimarijiChange'));
  await app.press('な', 'checkbox');
  await app.press('ち', 'checkbox');
  await captureScreen('change-setup');
  await app.press(t('common.start'));
  await waitForQuestion(app, 1);
  await app.press(t('change.chooseKana', { kimariji: 'ち' }));
  await captureScreen('change-run-wrong');
  await app.press(t('common.next'));
  await captureScreen('change-run');
  await app.press(t('change.chooseKana', { kimariji: 'ち' }));
  await app.find(t('result.runAgain')).waitFor();
  await captureScreen('change-result');
});

test('Lessons and Daily Review', async ({ app: { t, ...app }, captureScreen }) => {
  await app.open('sample');
  await app.press(t('review.title'));
  await captureScreen('review');
  await app.press(t('common.back'));
  await app.press(t('lessons.title'));
  await captureScreen('lessons');
  await app.press(t('lessons.name', { number: 1 }));
  await captureScreen('lesson-introduction');
  await app.press(t('common.back'));
  await app.press(t('lessons.name', { number: 8 }));
  await app.press(t('common.next'));
  await captureScreen('lesson-card');
  await app.press(t('mnemonic.add'));
  await app.find(t('mnemonic.title'), 'textbox').fill('あ'.repeat(101));
  await app.pressInSheet(t('common.save'));
  await captureScreen('lesson-mnemonic-error');
});

test('Daily Review when done', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.open('sample=1');
  await app.press(t('review.title'));
  const startButton = app.find(/^(Review \d+|\d+枚を復習)/);
  const cardCount = Number(/\d+/.exec(await startButton.innerText()));
  await startButton.click();
  await typeAnswers(app, 1, cardCount);
  await app.find(t('result.runAgain')).waitFor();
  await app.press(t('common.close'));
  await captureScreen('review-done');
});
