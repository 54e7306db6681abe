import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { memberEndpoints } from '@sumbi/core/members/endpoints';
import sharp from 'sharp';
import type { MemberCaller } from '../../server/apiCaller';
import { uploadMediaFile } from '../../server/uploadMedia';
import type { SubjectName } from '../illustration/subjects';
import type { SampleContext } from '../loadSampleContent';
import type { SampleHandle } from '../members';
import { createSamplePicture } from '../pictures';

const AVATAR_SIZE_PX = 320;

const MEMBER_DETAILS: Record<SampleHandle, { avatar?: SubjectName; follows: SampleHandle[] }> = {
  diver: { avatar: 'turtle', follows: ['operator', 'haneul', 'umi', 'xiaoyu', 'marco', 'freya'] },
  operator: { avatar: 'dolphin', follows: ['diver', 'haneul', 'doyun', 'seoyeon'] },
  moderator: { follows: ['haoran', 'freya'] },
  haneul: { avatar: 'angelfish', follows: ['diver', 'operator', 'doyun', 'seoyeon', 'umi'] },
  doyun: { avatar: 'jellyfish', follows: ['haneul', 'kenta'] },
  seoyeon: { follows: ['diver', 'operator', 'haneul', 'doyun', 'freya'] },
  umi: { avatar: 'coral', follows: ['diver', 'kenta', 'marco', 'freya'] },
  kenta: { avatar: 'seahorse', follows: ['umi', 'doyun', 'freya'] },
  xiaoyu: { avatar: 'manta', follows: ['haoran', 'umi', 'marco'] },
  haoran: { avatar: 'wreck', follows: ['xiaoyu', 'moderator'] },
  marco: { avatar: 'school', follows: ['umi', 'xiaoyu', 'freya'] },
  freya: { avatar: 'octopus', follows: ['diver', 'kenta', 'marco'] },
};

async function setAvatar(member: MemberCaller, subject: SubjectName): Promise<void> {
  const picture = await createSamplePicture(member.handle, { subject });
  const avatar = await sharp(picture).resize(AVATAR_SIZE_PX, AVATAR_SIZE_PX).toBuffer();
  const { key: avatarKey } = await uploadMediaFile(member, avatar, 'image/jpeg');
  await member.call(accountEndpoints.updateMe, { body: { avatarKey } });
}

export default async function addAvatarsAndFollows({ members }: SampleContext): Promise<void> {
  const handles = Object.keys(MEMBER_DETAILS) as SampleHandle[];
  await Promise.all(
    handles.map(async (handle) => {
      const member = members[handle];
      const { avatar, follows } = MEMBER_DETAILS[handle];
      if (avatar) await setAvatar(member, avatar);
      for (const followee of follows) {
        await member.call(memberEndpoints.followMember, { params: { id: members[followee].id } });
      }
    }),
  );
}
