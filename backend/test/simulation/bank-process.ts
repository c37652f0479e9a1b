import { openTestBank } from '../../src/payments/test-bank/bank';

// The test bank as a process of its own, which outlives every server that calls it.
const { vault, books, removedCards, answerPage, callbackFor } = openTestBank();
const methods = { ...vault, answerPage, callbackFor, readBooks: () => ({ books, removedCards }) };

process.on('message', async ({ id, method, given }) => {
  try {
    process.send!({ id, answer: await methods[method](...given) });
  } catch (error) {
    process.send!({ id, error });
  }
});
