import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { MINUTE_MS } from '@sumbi/core/time/calendar';
import type { SampleContext } from '../loadSampleContent';
import { uploadSamplePicture } from '../pictures';
import { SAMPLE_POSTS } from '../posts';
import { publishSamplePost } from '../publishSamplePost';

const SAVED_POST_INDEXES = [3, 8];

export default async function createSamplePosts(sample: SampleContext): Promise<void> {
  const { members } = sample;
  await Promise.all(
    SAMPLE_POSTS.map(async (post, index) => {
      const { author, subjects = [], aspect } = post;
      const media = await Promise.all(
        subjects.map((subject) =>
          uploadSamplePicture(members[author], `${author}-${subject}`, { subject, aspect }),
        ),
      );
      const id = await publishSamplePost(sample, post, {
        ageMs: (25 + 80 * index ** 2) * MINUTE_MS,
        mediaKeys: media.map((item) => item.key),
      });
      if (SAVED_POST_INDEXES.includes(index))
        await members.diver.call(postEndpoints.savePost, { params: { id } });
    }),
  );
}
