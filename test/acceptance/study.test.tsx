import { fireEvent, screen } from '@testing-library/react-native';

import { buildMatch, INSTANT } from '../builders';
import { createFakeRepository } from '../createFakeRepository';
import { advanceTime, fillField, press, SAVE_FAILED_MESSAGE, setAppState } from '../drivers/common';
import { pickCards } from '../drivers/picker';
import { answerQuestions, dismissRevealedAnswer, waitForFirstPrompt } from '../drivers/trainer';
import { renderApp } from '../renderApp';

async function startTorifudaRun(cardId: number, inputMethodName = 'Keyboard') {
  await press(/^Trainer/);
  await press('Choose cards');
  await pickCards([cardId]);
  await press('Torifuda', 'radio');
  await press('All', 'radio');
  await press(inputMethodName, 'radio');
  await press('Start');
  await waitForFirstPrompt();
}

it('opens the first lesson with the explanation of kimariji', async () => {
  await renderApp();
  await press('Lessons');

  await press('Start lesson 1');

  expect(screen.getByText('The first sounds decide the card')).toBeOnTheScreen();
});

it("adds a finished lesson to Home's progress", async () => {
  await renderApp();
  await press('Lessons');
  await press('Lesson 5');
  await press('Next');
  await press('Next');
  await press('Test yourself');
  await waitForFirstPrompt();
  await answerQuestions(10);

  await press('Home');

  expect(screen.getByText('3 of 100 cards')).toBeOnTheScreen();
});

it('keeps a typed mnemonic after a failed save', async () => {
  const { repository } = await renderApp();
  await press('Lessons');
  await press('Lesson 6');
  await press('Write your own');
  await fillField('Mnemonic', '血はから紅');
  repository.failNextWrite();

  await press('Save');
  expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();

  await press('Save');
  expect(await repository.listMnemonics()).toMatchObject([{ cardId: 17, text: '血はから紅' }]);
});

it('shows the mnemonic of a skipped card', async () => {
  const repository = await createFakeRepository();
  await repository.saveMnemonic({ cardId: 17, text: '血はから紅', updatedAt: INSTANT });
  await renderApp({ repository });
  await startTorifudaRun(17);

  await press('Skip');

  expect(screen.getByText('血はから紅')).toBeOnTheScreen();
});

describe('the kana pad', () => {
  // Keys measure 100 × 50, and the pad's origin is the page's.
  const TA_TOUCH = { identifier: 1, pageX: 50, pageY: 75, locationX: 50, locationY: 25 };
  const HA_TOUCH = { identifier: 2, pageX: 250, pageY: 75 };

  /** React Native sends the events of every finger to the first key touched, here た. */
  function sendTouch(eventName: string, touch: object, timeStamp = performance.now()) {
    fireEvent(screen.getByLabelText('た'), eventName, {
      nativeEvent: { ...touch, changedTouches: [touch] },
      timeStamp,
    });
  }

  async function holdFirstKey(cardId: number) {
    await renderApp();
    await startTorifudaRun(cardId, 'Kana pad');
    fireEvent(screen.getByLabelText('Kana pad'), 'layout', {
      nativeEvent: { layout: { width: 300, height: 200 } },
    });
    await advanceTime(700);
    sendTouch('responderGrant', TA_TOUCH);
    sendTouch('responderStart', TA_TOUCH);
  }

  it('shows the four flick directions while a key is held', async () => {
    await holdFirstKey(17);

    expect(screen.getByLabelText('た')).toHaveTextContent(/ちつてと$/);
  });

  it("judges two overlapping flicks at the last touch's timestamp", async () => {
    await holdFirstKey(17);

    sendTouch('responderStart', HA_TOUCH);
    sendTouch('responderEnd', { ...TA_TOUCH, pageX: 10 });
    sendTouch('responderEnd', HA_TOUCH, performance.now() - 50);

    expect(screen.getByText('0.650')).toBeOnTheScreen();
  });
});

describe('Daily Review', () => {
  it('links to the lessons from its empty state', async () => {
    await renderApp();
    await press('Daily Review');

    await press('Open Lessons');

    expect(screen.getByRole('button', { name: 'Start lesson 1' })).toBeOnTheScreen();
  });

  it('offers a missed card the next day', async () => {
    await renderApp();
    await startTorifudaRun(17);
    await press('Skip');
    await dismissRevealedAnswer();
    await press('Home');

    jest.setSystemTime(new Date(2027, 0, 10, 8));
    await setAppState('active');
    await press('Daily Review');

    expect(screen.getByRole('button', { name: 'ちは' })).toHaveTextContent(/Due$/);
  });

  it('shows the next due date once a card lost in a match has been reviewed', async () => {
    const repository = await createFakeRepository();
    await repository.saveMatch('a', buildMatch({ lostIds: [17] }), new Date().toISOString());
    await renderApp({ repository });
    await press('Daily Review');
    expect(screen.getByText('Lost in a match')).toBeOnTheScreen();

    await press('Review 1 card');
    await waitForFirstPrompt();
    await answerQuestions(1);
    await press('Close');

    expect(screen.getByText('Your next cards are due on 17 Jan.')).toBeOnTheScreen();
  });
});
