import { allEndpoints } from '@sumbi/core/contract/allEndpoints';
import { ApiError } from '@sumbi/core/contract/errors';
import { buildOpenApiDocument } from '@sumbi/core/contract/openApi';
import { systemEndpoints } from '@sumbi/core/contract/systemEndpoints';
import type { ServerContext } from '../lib/context';
import { handleEndpoint, type Route } from '../lib/route';

export function createSystemRoutes({ pool }: ServerContext): Route[] {
  let openApiDocument: Record<string, unknown> | undefined;
  return [
    handleEndpoint(systemEndpoints.getHealth, async () => {
      try {
        await pool.query('SELECT 1');
      } catch {
        throw new ApiError('unavailable');
      }
      return { status: 'ok' as const };
    }),
    handleEndpoint(
      systemEndpoints.getOpenApiDocument,
      async () => (openApiDocument ??= buildOpenApiDocument(allEndpoints)),
    ),
  ];
}
