import type { ServerContext } from '../lib/context';
import { handleJob, scheduleJob, type JobHandler } from '../lib/jobQueue';
import { detachOrphanedMedia, sweepUnattachedMedia } from '../services/media/deleteMedia';
import { createRendition, createRenditionJob } from '../services/media/renditions';

export function createMediaJobs(context: ServerContext): JobHandler[] {
  return [
    handleJob(createRenditionJob, ({ key }, signal) => createRendition(context, key, signal)),
    scheduleJob('sweep_unattached_media', '27 * * * *', () => sweepUnattachedMedia(context)),
    scheduleJob('detach_orphaned_media', '47 3 * * *', () => detachOrphanedMedia(context)),
  ];
}
