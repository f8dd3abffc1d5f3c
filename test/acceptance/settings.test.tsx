import { screen } from '@testing-library/react-native';

import { createTextFile, exportText } from '../backupFiles';
import { buildMatch } from '../builders';
import { createFakeRepository } from '../createFakeRepository';
import { press, SAVE_FAILED_MESSAGE } from '../drivers/common';
import { startOneSyllableRun } from '../drivers/trainer';
import { renderApp } from '../renderApp';

async function createRepositoryWithMatch() {
  const repository = await createFakeRepository();
  await repository.mergeRecords('matches', [buildMatch()]);
  return repository;
}

async function openSettings() {
  const { repository, services } = await renderApp({
    repository: await createRepositoryWithMatch(),
  });
  await press('Settings');
  return { repository, files: services.files };
}

async function chooseBackup(text: string) {
  const app = await openSettings();
  app.files.pickFile.mockResolvedValue(createTextFile(text));
  await press('Restore from a file');
  return app;
}

it('shows the poem number in the Trainer once it is switched on', async () => {
  await openSettings();
  await press('Show poem number', 'switch');
  await press('Back');

  await startOneSyllableRun();

  expect(screen.getByText(/^No\. \d+$/)).toBeOnTheScreen();
});

it('switches to Japanese at once', async () => {
  await openSettings();

  await press('日本語', 'radio');

  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

it('keeps the previous setting after a failed write', async () => {
  const { repository } = await openSettings();
  repository.failNextWrite();

  await press('Increase Memorise time');

  expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('15 s')).toBeOnTheScreen();
});

it('shows the cleared data on Home', async () => {
  await openSettings();

  await press('Clear all data');
  await press('Clear all');
  await press('Back');

  expect(screen.getByRole('button', { name: 'Matches' })).toHaveTextContent(/Keep a record/);
});

it('deletes exported copies when all data is cleared', async () => {
  const { files } = await openSettings();

  await press('Clear all data');
  await press('Clear all');

  expect(files.deleteTemporaryFiles).toHaveBeenCalled();
});

it('keeps the data when clearing fails', async () => {
  const { repository } = await openSettings();
  await press('Clear all data');
  repository.failNextWrite();

  await press('Clear all');

  expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  expect(await repository.countRecords('matches')).toBe(1);
});

it('shares a dated export', async () => {
  const { files } = await openSettings();

  await press('Export data');

  expect(files.createTemporaryFile).toHaveBeenCalledWith('hayatori-2027-01-09.json');
  expect(JSON.parse(files.getWrittenText())).toMatchObject({
    formatVersion: 1,
    matches: [{ opponent: 'Sato' }],
  });
  expect(files.openShareSheet).toHaveBeenCalledTimes(1);
});

it('shares nothing when writing the export fails', async () => {
  const { files } = await openSettings();
  files.appendText.mockRejectedValueOnce(new Error('ENOSPC'));

  await press('Export data');

  expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  expect(files.openShareSheet).not.toHaveBeenCalled();
});

it('lists the records that a backup adds and merges it after confirmation', async () => {
  await chooseBackup(await exportText(await createRepositoryWithMatch()));
  expect(screen.getByText('1 new')).toBeOnTheScreen();

  await press('Restore');
  await press('Back');

  expect(screen.getByText('2 won, 0 lost')).toBeOnTheScreen();
});

it('shows instructions after an interrupted restore', async () => {
  const { repository } = await chooseBackup(await exportText(await createRepositoryWithMatch()));
  repository.failNextWrite();

  await press('Restore');

  expect(screen.getByText(/restore the same file again/)).toBeOnTheScreen();
});

it('names the cause when a file is not a backup', async () => {
  await chooseBackup('{"name":"other"}');

  expect(
    screen.getByText("This file isn't a Hayatori backup. Nothing was changed."),
  ).toBeOnTheScreen();
});
