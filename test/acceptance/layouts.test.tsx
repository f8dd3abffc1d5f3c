import { screen } from '@testing-library/react-native';

import { fillField, press, SAVE_FAILED_MESSAGE } from '../drivers/common';
import { pickCards } from '../drivers/picker';
import { renderApp } from '../renderApp';

async function createLayout(sourceName = 'Starter layout') {
  const app = await renderApp();
  await press('Home Positions');
  await press('New layout');
  await press(sourceName, 'radio');
  await press('Create');
  return app;
}

async function openLayoutMenu() {
  const app = await createLayout();
  await press('Save');
  await press('Actions for My layout');
  return app;
}

it('acceptance 9: blocks saving a card in two slots with a message that names them', async () => {
  const { repository } = await createLayout('Empty board');
  await press('New slot: Your side, Lower left');
  await pickCards([17]);
  await press('New slot: Your side, Upper right');
  await pickCards([17]);

  await press('Save');

  expect(screen.getAllByRole('radio', { name: /Duplicate$/ })).toHaveLength(2);
  expect(screen.getAllByRole('alert')[0]).toHaveTextContent(
    'Duplicate: ちは is in “Your side, Upper right, slot 1” and “Your side, Lower left, slot 1”. Keep it in one slot to save.',
  );
  expect(await repository.listLayouts()).toEqual([]);
});

it('refuses a 26th own slot and offers an existing one', async () => {
  await createLayout();

  await press('New slot: Your side, Lower left');

  expect(screen.getByText(/already has 25 slots.*Lower left, slot 4/)).toBeOnTheScreen();
});

it('moves a card to the slot that is tapped next', async () => {
  await createLayout();

  await press('Move たま to another slot');
  await press(/Lower right, slot 1:/, 'radio');

  expect(screen.getByRole('radio', { name: /たま/ })).toHaveAccessibleName(/Lower right, slot 1:/);
});

it('lists a removed card as without a home position', async () => {
  await createLayout();

  await press('Remove たま');

  expect(screen.getByRole('button', { name: 'Without a home position' })).toHaveTextContent(
    /1 card$/,
  );
});

it('asks before leaving an unsaved layout', async () => {
  await createLayout();

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the draft after a failed save', async () => {
  const { repository } = await createLayout();
  repository.failNextWrite();

  await press('Save');
  expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();

  await press('Save');
  expect((await repository.listLayouts())[0]?.slots).toHaveLength(100);
});

it('rejects a name of 31 characters', async () => {
  await openLayoutMenu();
  await press('Rename');

  await fillField('Name', 'a'.repeat(31));
  await press('Save');

  expect(screen.getByText('Use 1 to 30 characters.')).toBeOnTheScreen();
});

it('keeps the typed name after a failed rename', async () => {
  const { repository } = await openLayoutMenu();
  await press('Rename');
  await fillField('Name', ' 大会用 ');
  repository.failNextWrite();

  await press('Save');
  await press('Save');

  expect(await repository.listLayouts()).toMatchObject([{ name: '大会用' }]);
});

it('duplicates a layout once when the first write fails', async () => {
  const { repository } = await openLayoutMenu();
  repository.failNextWrite();

  await press('Duplicate');
  await press('Duplicate');

  expect(await repository.listLayouts()).toMatchObject([
    { name: 'My layout' },
    { name: 'My layout copy', active: false },
  ]);
});

it('keeps the active layout after a failed activation', async () => {
  const { repository } = await openLayoutMenu();
  await press('Duplicate');
  await press('Actions for My layout copy');
  repository.failNextWrite();

  await press('Use this layout');

  expect(await repository.listLayouts()).toMatchObject([{ active: true }, { active: false }]);
});

it('keeps the layout after a failed deletion, and deletes it on the retry', async () => {
  const { repository } = await openLayoutMenu();
  await press('Delete');
  repository.failNextWrite();

  await press('Delete');
  expect(await repository.listLayouts()).toHaveLength(1);

  await press('Delete');
  expect(screen.getByText('No layouts yet')).toBeOnTheScreen();
});
