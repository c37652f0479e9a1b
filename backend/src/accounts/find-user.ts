import { Refusal } from '@ride-hailing/domain/refusal';
import { eq } from 'drizzle-orm';
import type { Executor } from '../platform/database/database';
import { statement } from '../platform/database/statement';
import { users, type UserRow } from './tables';

export type LivingUser = UserRow & { phone: string; referralCode: string };

const selectUser = statement({ userId: users.id }, (orm, { userId }) =>
  orm.select().from(users).where(eq(users.id, userId)),
);

/** The caller's account, which a request already in flight may find deleted. */
export async function livingUser(executor: Executor, userId: string): Promise<LivingUser> {
  const [user] = await selectUser(executor, { userId });
  if (!user || user.deletedAt !== null) throw new Refusal('UNAUTHENTICATED');
  return user as LivingUser;
}
