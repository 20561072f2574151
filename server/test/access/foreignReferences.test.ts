import { describe, expect, it } from 'vitest';
import { getSuccessBody } from '../apiClient.js';
import { createScenario } from '../scenario.js';
import { createTestApp } from '../testApp.js';

const NOT_FOUND = { status: 404, body: { code: 'not_found' } };

const app = await createTestApp();
const owner = await createScenario(app);
const returnEntries = await owner.startTrip();
const draft = getSuccessBody(await owner.saveDraft(returnEntries));
const request = getSuccessBody(await owner.submitRequest());
const otherCompany = await createScenario(app);

describe.each([
  ['another driver', await owner.addDriver()],
  ['another company', otherCompany],
])('a request body from %s', (_name, nonOwner) => {
  it('cannot overwrite a draft', async () => {
    expect(await nonOwner.saveDraft({ id: draft.id })).toMatchObject(NOT_FOUND);
    expect(await owner.getRollCall(draft.id)).toEqual(draft);
  });

  it('cannot return a trip', async () => {
    expect(await nonOwner.saveDraft(returnEntries)).toMatchObject(NOT_FOUND);
  });

  it('cannot use an out-of-hours request', async () => {
    expect(
      await nonOwner.saveDraft({ kind: 'out_of_hours', requestId: request.id }),
    ).toMatchObject(NOT_FOUND);
  });

  it('cannot read a request by repeating it', async () => {
    expect(await nonOwner.submitRequest({ id: request.id })).toMatchObject(
      NOT_FOUND,
    );
  });
});

describe("another company's vehicle", () => {
  it('cannot be used in a draft', async () => {
    expect(
      await otherCompany.saveDraft({ vehicleId: owner.vehicle.id }),
    ).toMatchObject(NOT_FOUND);
  });

  it('cannot become the default', async () => {
    expect(
      await otherCompany.driver.api.put('/me', {
        defaultVehicleId: owner.vehicle.id,
      }),
    ).toMatchObject(NOT_FOUND);
  });
});
