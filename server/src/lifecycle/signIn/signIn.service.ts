import {
  consumeCode,
  createUser,
  getAccount,
  lockDestinationUser,
  parseDestination,
  startSession,
  type SignInRequest,
  type SignInResult,
} from '../../accounts/index.js';
import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import { cancelOrCompleteAccountDeletion } from '../deletion/accountDeletion.service.js';

/** Verifies the code, creates the account on its first sign-in, and starts a session. */
export async function signInUser(
  context: Context,
  request: SignInRequest,
): Promise<SignInResult> {
  const destination = parseDestination(request.destination, request.country);
  await consumeCode(context, destination, request.code);

  return runInTransaction(context, async transaction => {
    const existingUser = await lockDestinationUser(transaction, destination);
    const deletionOutcome =
      existingUser &&
      (await cancelOrCompleteAccountDeletion(transaction, existingUser));
    const user =
      existingUser && deletionOutcome !== 'completed'
        ? existingUser
        : await createUser(transaction, destination, request);
    return {
      token: await startSession(transaction, user.id),
      user: await getAccount(transaction, user.id),
      isDeletionCancelled: deletionOutcome === 'cancelled',
    };
  });
}
