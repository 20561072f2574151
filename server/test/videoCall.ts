import assert from 'node:assert/strict';
import { createScenario, type Scenario } from './scenario.js';

/** Creates a company with a roll call in session, and returns the video token of each role. */
export async function createVideoCall(
  server: Parameters<typeof createScenario>[0],
) {
  return startVideoCall(await createScenario(server));
}

export async function startVideoCall(scenario: Scenario) {
  const { id, videoSession: officerVideoSession } =
    await scenario.createJoinedRollCall();
  const { videoSession: driverVideoSession } = await scenario.getRollCall(id);
  assert(
    driverVideoSession && officerVideoSession,
    `Expected a videoSession for rollCallId=${id}`,
  );
  return {
    scenario,
    rollCallId: id,
    driverToken: driverVideoSession.token,
    officerToken: officerVideoSession.token,
  };
}
