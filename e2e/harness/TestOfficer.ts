import {
  OfficerClient,
  type OfficerRollCall,
  type RequestResponse,
  type Verdict,
} from '../../dev/OfficerClient';
import { getOnlyRow } from '../../server/src/db/database';

/** An officer who acts on the company's only open roll call or request, without video. */
export class TestOfficer extends OfficerClient {
  async joinOpenRollCall(): Promise<OfficerRollCall> {
    const rollCalls = await this.listRollCalls();
    return this.joinRollCall(
      getOnlyRow(rollCalls.filter(({ deadlineAt }) => deadlineAt)).id,
    );
  }

  async decideOpenRollCall(
    verdict: Verdict,
    comment?: string,
  ): Promise<OfficerRollCall> {
    return this.recordVerdict(await this.joinOpenRollCall(), verdict, comment);
  }

  async answerPendingRequest(
    status: RequestResponse['status'],
    response?: string,
  ): Promise<void> {
    const { id } = getOnlyRow(await this.listPendingRequests());
    await this.respondToRequest(id, { status, response });
  }
}
