import { markInteraction, paced } from './pace';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The seller acts during the first of three steps. */
function* work(taken: number[]) {
  for (const step of [1, 2, 3]) {
    taken.push(step);
    if (step === 1) markInteraction();
    yield step / 3;
  }
}

test('background work stands back until the seller pauses, and then ends', async () => {
  const taken = [];
  paced(work(taken));
  await jest.advanceTimersByTimeAsync(150);
  markInteraction();
  await jest.advanceTimersByTimeAsync(150);
  expect(taken).toEqual([1]);
  await jest.advanceTimersByTimeAsync(150);
  expect(taken).toEqual([1, 2, 3]);
});

test('work that the seller is waiting for goes straight on', async () => {
  const taken = [];
  paced(work(taken), jest.fn());
  await jest.advanceTimersByTimeAsync(1);
  expect(taken).toEqual([1, 2, 3]);
});
