import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { BoardCardFace } from '../../src/components/board/BoardCardFace';
import { HIT_FEEDBACK_MS } from '../../src/domain/board/boardRun';
import { createStarterSlots } from '../../src/domain/layouts/createStarterSlots';
import { createFakeRepository } from '../createFakeRepository';
import { dealBoard, getBoardLabels, waitForRead } from '../drivers/board';
import { advanceTime, press, touchDown } from '../drivers/common';
import { readRecords } from '../readRecords';
import { renderApp } from '../renderApp';

async function startBoardMode(tileName: string, cardsPerSide = '4') {
  await press(tileName);
  await press(cardsPerSide, 'radio');
  await dealBoard();
}

async function answerReads(readCount: number) {
  for (let index = 0; index < readCount; index++) {
    const { torifudaText } = await waitForRead();
    await advanceTime(600);
    touchDown(
      screen.queryByLabelText(new RegExp(torifudaText)) ?? screen.getByLabelText('No card'),
    );
    await advanceTime(HIT_FEEDBACK_MS);
  }
}

/** Drags from the outermost card of the own upper left. */
async function dragCardTo(x: number, y: number) {
  await act(() => {
    fireGestureHandler(getByGestureTestId('cardDrag'), [
      { state: State.BEGAN, x: 20, y: 210 },
      { state: State.ACTIVE, x: 22, y: 212 },
      { x, y },
      { state: State.END, x, y },
    ]);
    return jest.advanceTimersByTimeAsync(20);
  });
}

it('acceptance 10: flips the cards after the memorise time and scores a hit with a time', async () => {
  const repository = await createFakeRepository();
  await repository.saveLayout(
    { id: 'a', name: 'Starter', slots: createStarterSlots() },
    new Date().toISOString(),
  );
  await renderApp({ repository });
  await press('Blind');
  await dealBoard();
  const memorisedLabels = getBoardLabels();

  await advanceTime(15_000);
  expect(screen.getAllByLabelText(/^Face-down card/)).toHaveLength(50);

  const { torifudaText } = await waitForRead();
  const memorisedLabel = memorisedLabels.find(label => label.startsWith(torifudaText))!;
  await advanceTime(634);
  touchDown(screen.getByLabelText(memorisedLabel.replace(torifudaText, 'Face-down card')));
  expect(screen.getByText('Hit')).toBeOnTheScreen();
  expect(screen.getByText('0.634')).toBeOnTheScreen();
});

it('restarts the memorise time with every card face up after a redeal', async () => {
  await renderApp();
  await startBoardMode('Blind');
  await advanceTime(14_000);

  await press('Redeal');
  await advanceTime(14_000);

  expect(screen.queryByLabelText(/^Face-down card/)).not.toBeOnTheScreen();
});

it('suggests creating a layout when there is none', async () => {
  await renderApp();
  await press('Simulator');

  await press('Create layout');

  expect(screen.getByText('No layouts yet')).toBeOnTheScreen();
});

it('stores the attempts of a finished Simulator run and shows its result', async () => {
  const { repository } = await renderApp();
  act(() =>
    repository.updateSettings({
      simulatorSetup: { cardsPerSide: 8, readCount: 10, showsKimariji: false },
    }),
  );
  await startBoardMode('Simulator', '8');

  await press('Read');
  await answerReads(10);

  expect(screen.getByText('By board area')).toBeOnTheScreen();
  expect(await readRecords(repository, 'attempts')).toMatchObject(
    Array(10).fill({ mode: 'simulator', correct: true, reactionMs: 600 }),
  );
});

it('hides the board during a pause', async () => {
  await renderApp();
  await startBoardMode('Simulator');

  await press('Pause');

  expect(screen.queryByLabelText('Board')).not.toBeOnTheScreen();
});

it('abandons a Simulator run that is left', async () => {
  const { repository } = await renderApp();
  await startBoardMode('Simulator');
  await press('Read');
  await answerReads(1);

  await press('Close');
  await press('Leave');

  expect(await readRecords(repository, 'sessions')).toMatchObject([
    { type: 'simulator', state: 'abandoned' },
  ]);
});

it("moves a card by a screen reader's action", async () => {
  await renderApp();
  await startBoardMode('Simulator', '8');
  const card = screen.getByLabelText(/Your side, Upper left, card 1/);

  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'Move to Lower right' } });

  expect(card).toHaveAccessibleName(/Your side, Lower right/);
});

it.each([
  ['within its cell', 220, 0],
  ['to another row', 330, 1],
])('commits for a drag %s (y = %i) %i times', async (_, y, expectedCommitCount) => {
  const { onCommit } = await renderApp();
  await startBoardMode('Simulator', '8');
  await advanceTime(500);
  onCommit.mockClear();

  await dragCardTo(30, y);

  expect(onCommit).toHaveBeenCalledTimes(expectedCommitCount);
});

it('re-renders only the touched card for a hit', async () => {
  await renderApp();
  await startBoardMode('Blind');
  const memorisedLabels = getBoardLabels();
  await press("I'm ready");
  const { torifudaText } = await waitForRead();
  const cardIndex = memorisedLabels.findIndex(label => label.startsWith(torifudaText));
  const previousProps = screen.UNSAFE_getAllByType(BoardCardFace).map(face => face.props);

  touchDown(screen.getAllByLabelText(/^Face-down card/)[cardIndex]!);

  const renderedFaces = screen
    .UNSAFE_getAllByType(BoardCardFace)
    .filter(face => !previousProps.includes(face.props));
  expect(renderedFaces).toHaveLength(1);
});
