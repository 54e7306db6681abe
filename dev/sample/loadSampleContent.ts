import type { ServerContext } from '@sumbi/api/server/lib/context';
import { hashPassword } from '@sumbi/api/server/services/accounts/passwords';
import { createMember, type MemberCaller } from '../server/apiCaller';
import { importDirectory } from '../server/importDirectory';
import { SAMPLE_MEMBERS, SAMPLE_PASSWORD, type SampleHandle } from './members';

export interface SampleContext {
  context: ServerContext;
  members: Record<SampleHandle, MemberCaller>;
}

type SampleStep = (sample: SampleContext) => Promise<void>;

/** Creates the sample members, then runs the default export of each file in steps/ in name order. */
export async function loadSampleContent(
  context: ServerContext,
  origin: string,
): Promise<SampleContext> {
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  const members: Record<string, MemberCaller> = {};
  for (const [handle, values] of Object.entries(SAMPLE_MEMBERS)) {
    members[handle] = await createMember(context, origin, { ...values, handle, passwordHash });
  }
  const sample = { context, members: members as SampleContext['members'] };
  const steps = await importDirectory<SampleStep>(new URL('./steps/', import.meta.url));
  for (const runStep of steps.values()) await runStep(sample);
  return sample;
}
