import { HOUR_MS } from '@sumbi/core/time/calendar';
import type { SampleContext } from '../loadSampleContent';
import { publishSamplePost } from '../publishSamplePost';
import { SAMPLE_REELS, uploadSampleClip } from '../reels';

export default async function createSampleReels(sample: SampleContext): Promise<void> {
  await Promise.all(
    Object.entries(SAMPLE_REELS).map(async ([clipName, reel], index) => {
      const { key } = await uploadSampleClip(sample.members[reel.author], clipName);
      const ageMs = (3 + 14 * index ** 2) * HOUR_MS;
      await publishSamplePost(sample, { ...reel, type: 'video' }, { ageMs, mediaKeys: [key] });
    }),
  );
}
