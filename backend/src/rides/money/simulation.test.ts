import { expect, test } from 'vitest';
import { diceFrom } from '../../../../domain/test/dice';
import { checkBooks } from '../../../test/books';
import { sharedServer } from '../../../test/each-test';
import { MoneyTown } from '../../../test/simulation/money-town';
import { plainVault } from '../../../test/plain-vault';

const RIDES = Number(process.env.SIMULATED_RIDES ?? 120);
const dice = diceFrom(Number(process.env.SEED ?? 1));
const below = (bound: number) => Math.floor(dice.between(0, bound));

/** A vault that declines, or goes silent before or after taking the money. */
const takenByKey = new Map<string, number>();
const server = sharedServer({
  vault: {
    ...plainVault,
    async charge(_rideId, { idempotencyKey, amountMinor }) {
      const luck = takenByKey.has(idempotencyKey) ? 3 : below(5);
      if (luck === 0) return { status: 'DECLINED' };
      if (luck > 1) takenByKey.set(idempotencyKey, amountMinor);
      if (luck < 3) throw new Error('no answer');
      return { status: 'SUCCEEDED' };
    },
  },
});

test(
  `${RIDES} rides leave every balance equal to an independent model's`,
  { timeout: 120_000 + RIDES * 1000 },
  async () => {
    const seen = new Set<string>();
    const towns: MoneyTown[] = [];
    for (const cityId of ['paris', 'dakar', 'algiers', 'luanda'])
      towns.push(await MoneyTown.open(server, dice, seen, cityId));

    for (let count = 1; count <= RIDES; count++) {
      await towns[below(towns.length)]!.ride();
      if (count % Math.ceil(RIDES / 10) === 0) await checkBooks(server);
    }

    for (const town of towns) await town.checkBalances();
    const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);
    expect(sum([...takenByKey.values()])).toBe(sum(towns.map(({ charged }) => charged)));
    expect([...seen]).toEqual(
      expect.arrayContaining([
        'debt waived',
        'debt corrected',
        'disputed',
        'paid at the desk',
        'deleted in debt',
      ]),
    );
  },
);
