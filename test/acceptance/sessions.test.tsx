import { fireEvent, screen } from '@testing-library/react-native';

import { buildSession, buildSessionUpdate } from '../builders';
import { createFakeRepository } from '../createFakeRepository';
import { advanceTime, press, SAVE_FAILED_MESSAGE, setAppState } from '../drivers/common';
import {
  answerQuestions,
  getShownCard,
  startOneSyllableRun,
  typeAnswer,
  waitForFlash,
} from '../drivers/trainer';
import { readRecords } from '../readRecords';
import { renderApp } from '../renderApp';

const SAVE_TIMEOUT_MS = 100;

describe('leaving a run', () => {
  it('acceptance 7: abandons the session at question 3 and changes no best', async () => {
    const { repository } = await renderApp();
    await startOneSyllableRun();
    await answerQuestions(2);

    await press('Close');
    await press('Leave');

    expect(await readRecords(repository, 'sessions')).toMatchObject([{ state: 'abandoned' }]);
    expect(await readRecords(repository, 'attempts')).toHaveLength(2);
    expect(await readRecords(repository, 'personalBests')).toEqual([]);
  });

  it('does not ask before the first answer', async () => {
    await renderApp();
    await startOneSyllableRun();

    await press('Close');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('abandons a session that is still running at launch', async () => {
    const repository = await createFakeRepository();
    await repository.saveSessionUpdates([
      buildSessionUpdate({ session: buildSession({ state: 'running', endedAt: null }) }),
    ]);

    await renderApp({ repository });

    expect(await readRecords(repository, 'sessions')).toMatchObject([{ state: 'abandoned' }]);
  });
});

describe('pausing', () => {
  it('hides the prompt', async () => {
    await renderApp();
    await startOneSyllableRun();

    await press('Pause');

    expect(screen.queryByRole('img')).not.toBeOnTheScreen();
  });

  it('stays paused when the app returns from the background', async () => {
    await renderApp();
    await startOneSyllableRun();

    await setAppState('background');
    await setAppState('active');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  it('excludes paused time from reactionMs', async () => {
    await renderApp();
    await startOneSyllableRun();
    await advanceTime(300);

    await press('Pause');
    await advanceTime(5000);
    fireEvent.press(screen.getByRole('button', { name: 'Resume' }));
    await advanceTime(200);
    typeAnswer(getShownCard().kimariji);

    expect(screen.getByText('0.500')).toBeOnTheScreen();
  });

  it('keeps the screen awake only while running', async () => {
    const { services } = await renderApp();
    await startOneSyllableRun();

    await press('Pause');

    expect(services.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });
});

describe('timing', () => {
  it('adds nothing to reactionMs for a 50 ms stall after the keystroke', async () => {
    await renderApp();
    await startOneSyllableRun();
    await advanceTime(700);
    const keystrokeTimestamp = performance.now();

    await advanceTime(50);
    typeAnswer(getShownCard().kimariji, keystrokeTimestamp);

    expect(screen.getByText('0.700')).toBeOnTheScreen();
  });

  it('uses the present time for an event stamped with Date.now()', async () => {
    await renderApp();
    await startOneSyllableRun();
    await advanceTime(700);

    typeAnswer(getShownCard().kimariji, Date.now());

    expect(screen.getByText('0.700')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('writes an attempt only after the next prompt is committed', async () => {
    const { repository } = await renderApp();
    await startOneSyllableRun();
    const initialWriteCount = repository.getWriteCount();

    typeAnswer(getShownCard().kimariji);
    await waitForFlash();
    expect(screen.getByText('2 / 10')).toBeOnTheScreen();
    expect(repository.getWriteCount()).toBe(initialWriteCount);

    await advanceTime(SAVE_TIMEOUT_MS);
    expect(await readRecords(repository, 'attempts')).toHaveLength(1);
  });

  it('shows the toast for a failed save and stores the attempt with the next one', async () => {
    const { repository } = await renderApp();
    await startOneSyllableRun();
    repository.failNextWrite();

    await answerQuestions(2);
    await advanceTime(SAVE_TIMEOUT_MS);

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(await readRecords(repository, 'attempts')).toHaveLength(2);
  });

  it('shows the toast once while saves keep failing', async () => {
    const { repository } = await renderApp();
    await startOneSyllableRun();
    repository.setStorageFull(true);

    await answerQuestions(6);

    expect(screen.queryByText(SAVE_FAILED_MESSAGE)).not.toBeOnTheScreen();
  });

  it('saves the queued attempts from the result screen', async () => {
    const { repository } = await renderApp();
    await startOneSyllableRun();
    repository.setStorageFull(true);
    await answerQuestions(10);
    repository.setStorageFull(false);

    await press('Save again');

    expect(await readRecords(repository, 'attempts')).toHaveLength(10);
    expect(screen.queryByRole('button', { name: 'Save again' })).not.toBeOnTheScreen();
  });

  it('saves the queued attempts of a closed run when the app goes to the background', async () => {
    const { repository } = await renderApp();
    await startOneSyllableRun();
    repository.setStorageFull(true);
    await answerQuestions(2);
    await press('Close');
    await press('Leave');
    repository.setStorageFull(false);

    await setAppState('background');

    expect(await readRecords(repository, 'attempts')).toHaveLength(2);
  });
});
