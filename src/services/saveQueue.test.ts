import { buildAttempt, buildBest, buildSessionUpdate } from '../../test/builders';
import { createFakeRepository } from '../../test/createFakeRepository';
import { readRecords } from '../../test/readRecords';
import { createSaveQueue } from './saveQueue';

it('keeps an update queued after a failed flush', async () => {
  const repository = await createFakeRepository();
  const queue = createSaveQueue(repository);
  queue.enqueue(buildSessionUpdate({ newAttempts: [buildAttempt()] }));
  repository.failNextWrite();

  await expect(queue.flush()).rejects.toThrow('Injected failure');
  await queue.flush();

  expect(await readRecords(repository, 'attempts')).toHaveLength(1);
});

it('saves an update once when two flushes overlap', async () => {
  const repository = await createFakeRepository();
  const queue = createSaveQueue(repository);
  queue.enqueue(buildSessionUpdate());

  await Promise.all([queue.flush(), queue.flush()]);

  expect(repository.getWriteCount()).toBe(1);
});

it('returns a queued best that is lower than the stored one', async () => {
  const repository = await createFakeRepository();
  await repository.saveSessionUpdates([buildSessionUpdate({ best: buildBest({ valueMs: 900 }) })]);
  const queue = createSaveQueue(repository);

  queue.enqueue(buildSessionUpdate({ best: buildBest({ valueMs: 800 }) }));

  expect(await queue.getPersonalBest('flow:100')).toMatchObject({ valueMs: 800 });
});
