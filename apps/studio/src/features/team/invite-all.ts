import { readAddressList } from '@pegbar/model';
import { ProblemError, type ServerApi } from '@pegbar/sync';
import { errorMessage } from '@/ui/error-message';

export interface InviteResult {
  readonly subject: string;
  readonly outcome: 'invited' | 'passed over' | 'failed';
  readonly message: string;
}

const ALREADY_A_MEMBER = 409;

/** Invites each address in the text, in order, so that it is the last ones that miss a place in a full film. */
export async function inviteAll(api: ServerApi, filmId: string, text: string): Promise<InviteResult[]> {
  const { addresses, mistyped, skipped } = readAddressList(text);
  const results: InviteResult[] = [];
  let noAnswer: string | undefined;
  for (const email of addresses) {
    const note = (outcome: InviteResult['outcome'], message: string) =>
      results.push({ subject: email, outcome, message });
    try {
      if (noAnswer) note('failed', noAnswer);
      else await api.json('POST', '/invitations', { filmId, email }).then(() => note('invited', 'Invited.'));
    } catch (error) {
      const status = error instanceof ProblemError ? error.problem.status : undefined;
      note(status === ALREADY_A_MEMBER ? 'passed over' : 'failed', errorMessage(error));
      // The rest would each wait for the same silence.
      if (!status) noAnswer = errorMessage(error);
    }
  }
  for (const subject of mistyped) {
    results.push({ subject, outcome: 'failed', message: 'Write it like name@example.com.' });
  }
  for (const subject of skipped) {
    results.push({ subject, outcome: 'passed over', message: 'There is no address in this line.' });
  }
  return results;
}
