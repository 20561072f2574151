import { beforeAll, describe, expect, it } from 'vitest';
import type { ApiClient } from '../apiClient.js';
import { createScenario, type Scenario } from '../scenario.js';
import { createTestApp } from '../testApp.js';
import {
  getAuthorizedClient,
  OPERATIONS,
  sendOperation,
  type Operation,
  type Role,
} from './operations.js';
import { prepareOperation, type ValidRequest } from './validRequests.js';

const REFUSED_ROLES: Record<Role, Role[]> = {
  driver: ['officer', 'manager'],
  officer: ['driver'],
  manager: ['driver', 'officer'],
};

const app = await createTestApp();

/** States the policy independently of the route definitions that it checks. */
function getExpectedRole({ path }: Operation): Role | undefined {
  if (/^\/health$|\/auth\/(company-code|email-code|verify)$/.test(path))
    return undefined;
  if (/\/confirm$|\/exports\//.test(path)) return 'manager';
  return path.startsWith('/officer/') ? 'officer' : 'driver';
}

function listNonOwners({ operationId, role }: Operation) {
  const isCompanyWide = role !== 'driver' || operationId === 'listVehicles';
  const otherCompany = {
    name: 'another company',
    createAccounts: () => createScenario(app),
  };
  const otherDriver = {
    name: 'another driver',
    createAccounts: (owner: Scenario) => owner.addDriver(),
  };
  return isCompanyWide ? [otherCompany] : [otherCompany, otherDriver];
}

describe.each(OPERATIONS)('$method $path', operation => {
  const role = getExpectedRole(operation);
  let scenario: Scenario;
  let request: ValidRequest;
  const sendRequest = (api: ApiClient) =>
    sendOperation(api, operation, request);

  beforeAll(async () => {
    ({ scenario, request } = await prepareOperation(app, operation));
  });

  it('documents its role', () => {
    expect(operation.role).toBe(role);
  });

  if (role) {
    it('refuses a request without a token', async () => {
      expect(await sendRequest(app.api)).toMatchObject({ status: 401 });
    });

    it.each(REFUSED_ROLES[role])('refuses role=%s', async refusedRole => {
      expect(await sendRequest(scenario[refusedRole].api)).toMatchObject({
        status: 403,
      });
    });
  }

  if (role && operation.path.includes('{')) {
    it.each(listNonOwners(operation))(
      'is not found by $name',
      async ({ createAccounts }) => {
        const nonOwner = await createAccounts(scenario);

        expect(await sendRequest(nonOwner[role].api)).toMatchObject({
          status: 404,
          body: { code: 'not_found' },
        });
      },
    );
  } else if (role && operation.method !== 'post') {
    it.each(listNonOwners(operation))(
      "omits the owner's record for $name",
      async ({ createAccounts }) => {
        const nonOwner = await createAccounts(scenario);
        const query = {
          driverId: scenario.driver.id,
          vehicleId: scenario.vehicle.id,
        };

        const ownerResponse = await sendRequest(scenario[role].api);
        const response = await sendRequest(nonOwner[role].api);
        const filteredResponse = await sendOperation(
          nonOwner[role].api,
          operation,
          { ...request, query },
        );

        expect(ownerResponse.text).toContain(request.listedId);
        expect([response.status, filteredResponse.status]).toEqual([200, 200]);
        expect(response.text + filteredResponse.text).not.toContain(
          request.listedId,
        );
      },
    );
  }

  it('accepts the same request from its owner', async () => {
    const { status } = await sendRequest(
      getAuthorizedClient(scenario, operation),
    );

    expect(status).toBeOneOf([200, 204]);
  });
});
