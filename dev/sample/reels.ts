import type { MediaRef } from '@sumbi/core/media/mediaRef';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { ApiCaller } from '../server/apiCaller';
import { uploadMediaFile } from '../server/uploadMedia';
import type { SamplePost } from './posts';

/** By file name in clips/, newest first. */
export const SAMPLE_REELS: Record<string, Omit<SamplePost, 'type'>> = {
  mantas: {
    author: 'freya',
    siteSlug: 'manta-scramble',
    text: 'Three mantas circled the cleaning station for twenty minutes. Nobody wanted to go up. #manta #ishigaki',
    dive: { maxDepthM: 14.2, bottomMin: 52, waterTempC: 27, visibilityM: 30 },
    hasProfile: true,
    threads: [
      [['umi', '真上を通ってくれるなんて最高ですね！']],
      [
        ['marco', 'How was the current?'],
        ['freya', 'Almost none. We went in at slack tide.'],
      ],
      [['haneul', '만타 세 마리라니, 정말 부러워요.']],
    ],
  },
  sardines: {
    author: 'marco',
    siteSlug: 'moalboal',
    text: 'Looking straight up through the sardines, thirty metres from the beach. #moalboal',
    dive: { maxDepthM: 12.5, bottomMin: 61, waterTempC: 29 },
    threads: [[['diver', 'I could watch this all day.']]],
  },
  turtle: {
    author: 'umi',
    siteSlug: 'kerama-turtle-reef',
    text: '息継ぎに向かうアオウミガメを下から。今日もケラマブルーでした。 #ウミガメ #慶良間',
    dive: { maxDepthM: 11.8, bottomMin: 48, waterTempC: 26, visibilityM: 35 },
    threads: [[['kenta', '光がきれいですね。']]],
  },
  'whale-shark': {
    author: 'xiaoyu',
    siteSlug: 'richelieu-rock',
    text: '安全停留的时候，鲸鲨从身边慢慢游过。等了三年，终于见到了！ #鲸鲨',
    dive: { maxDepthM: 27.4, bottomMin: 47, waterTempC: 28 },
    threads: [[['haoran', '这运气也太好了！']]],
  },
  jellyfish: {
    author: 'doyun',
    siteSlug: 'munseom',
    text: '문섬 야간 다이빙에서 만난 해파리. 라이트를 비추니 분홍빛으로 빛났어요. #문섬 #야간다이빙',
    dive: { maxDepthM: 9.6, bottomMin: 41, waterTempC: 22 },
  },
};

export function getSampleClipPath(fileName: string): string {
  return fileURLToPath(new URL(`./clips/${fileName}`, import.meta.url));
}

export async function uploadSampleClip(member: ApiCaller, name: string): Promise<MediaRef> {
  const clip = await readFile(getSampleClipPath(`${name}.mp4`));
  const poster = await readFile(getSampleClipPath(`${name}.jpg`));
  return uploadMediaFile(member, clip, 'video/mp4', poster);
}
