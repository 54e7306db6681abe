import { allEndpoints, type OperationName } from '@sumbi/core/contract/allEndpoints';
import type { Endpoint } from '@sumbi/core/contract/endpoint';
import { accountCases } from './accountCases';
import { bookingCases } from './bookingCases';
import { communityCases } from './communityCases';
import type { EndpointCase } from './endpointCase';
import { placeCases } from './placeCases';
import { recordCases } from './recordCases';
import { resortCases } from './resortCases';

const ACCESS_TABLE: Record<OperationName, unknown> = {
  ...accountCases,
  ...recordCases,
  ...placeCases,
  ...communityCases,
  ...bookingCases,
  ...resortCases,
};

export interface Operation extends EndpointCase {
  name: OperationName;
  endpoint: Endpoint;
}

/** Every endpoint of the contract with its row. Access tests, bad input and benchmarks all use it. */
export const OPERATIONS = (Object.keys(allEndpoints) as OperationName[]).map((name): Operation => {
  if (!ACCESS_TABLE[name]) throw new Error(`Endpoint ${name} has no row in the access table.`);
  return { ...(ACCESS_TABLE[name] as EndpointCase), name, endpoint: allEndpoints[name] };
});
