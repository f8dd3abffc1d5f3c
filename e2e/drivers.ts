import type { Locator } from '@playwright/test';

import { getReading } from '../src/domain/cards/cardText';
import { CARDS } from '../src/domain/cards/deck';
import { type AppDriver, getCenter, getLabel } from './fixtures';

/** Longer than a resolved read stays on the board. */
const RESOLUTION_TIMEOUT_MS = 1300;

/** A prompt accepts input from the frame after it appears. */
export function waitForFrame({ page }: AppDriver) {
  return page.evaluate(
    () => new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve))),
  );
}

export async function waitForQuestion(app: AppDriver, questionNumber: number) {
  await app.find(`${questionNumber} /`, 'heading').waitFor();
  const card = await app.getShownCard();
  await waitForFrame(app);
  return card;
}

export async function typeAnswers(app: AppDriver, firstNumber: number, lastNumber: number) {
  for (let questionNumber = firstNumber; questionNumber <= lastNumber; questionNumber++) {
    const card = await waitForQuestion(app, questionNumber);
    await app.page.keyboard.insertText(card.kimariji);
  }
}

export function getBoardCards({ page, t }: AppDriver, name?: string) {
  return page.getByRole('group', { name: t('board.label') }).getByRole('button', { name });
}

/** Returns the card or the "No card" button that answers a Simulator read correctly. */
export async function waitForCorrectTarget(app: AppDriver, readNumber: number) {
  const labelPrefix = app.t('board.reading', { text: '' });
  await app.find(`${readNumber} /`, 'heading').waitFor();
  const label = await getLabel(app.page.getByRole('img', { name: labelPrefix }));
  const { torifudaText } = CARDS.find(card => label === labelPrefix + card.kimariji)!;
  await waitForFrame(app);
  return getBoardCards(app, torifudaText)
    .or(app.find(app.t('board.noCard')))
    .first();
}

/** Presses the centre of `source` and moves by the offset. The caller releases the mouse. */
export async function startDrag(
  { page }: AppDriver,
  source: Locator,
  offsetX: number,
  offsetY: number,
) {
  await source.hover();
  const { x, y } = await getCenter(source);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y + offsetY, { steps: 5 });
}

/** Returns the centre of the only card on the board that fits the kana read so far, if any. */
function findDecidedCard({ page, t }: AppDriver) {
  const cards = CARDS.map(card => ({
    readingLabel: t('board.reading', { text: getReading(card) }),
    torifudaText: card.torifudaText,
  }));
  // One evaluation, because the opponent can remove a card between two.
  return page.evaluate(pageCards => {
    const label = document.querySelector('[role=img][aria-label]')?.ariaLabel;
    const candidates = pageCards
      .filter(card => label && card.readingLabel.startsWith(label))
      .flatMap(card => document.querySelector(`[aria-label^="${card.torifudaText}"]`) ?? []);
    const bounds = candidates.length === 1 ? candidates[0]?.getBoundingClientRect() : undefined;
    return bounds && { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
  }, cards);
}

interface MatchHooks {
  onState?: (stateName: string) => Promise<void>;
  touchPoint?: (point: { x: number; y: number }) => Promise<void>;
}

/** Plays a practice match to its review. It ignores empty reads, so it also commits fouls. */
export async function playPracticeMatch(app: AppDriver, hooks: MatchHooks = {}) {
  const { page, t } = app;
  const { onState, touchPoint = ({ x, y }) => page.mouse.click(x, y) } = hooks;
  const resolvedStatus = page
    .getByText(t('practice.outcomes.lost'))
    .or(app.find(t('practice.rematch')));
  while (!(await app.find(t('practice.rematch')).isVisible())) {
    if (await app.find(t('board.read')).isVisible()) {
      await onState?.('received');
      await app.press(t('board.read'));
    } else if (await app.find(t('practice.send')).isVisible()) {
      await getBoardCards(app, t('board.territories.own')).first().click();
      await onState?.('sending');
      await app.press(t('practice.send'));
    }
    const center = await findDecidedCard(app);
    // A touch after the last read is resolved could reach the review screen.
    if (center && !(await resolvedStatus.isVisible())) {
      await touchPoint(center);
      await onState?.('touched');
      await page.waitForTimeout(RESOLUTION_TIMEOUT_MS);
    }
  }
}
