import type { SampleContext } from '../loadSampleContent';
import type { SampleHandle } from '../members';
import { publishSamplePost } from '../publishSamplePost';

type SiteReport = [
  monthAndDay: string,
  waterTempC: number,
  visibilityM: number,
  author: SampleHandle,
  text: string,
];

const MUNSEOM_REPORTS: SiteReport[] = [
  ['02-14', 15, 20, 'doyun', '겨울 문섬은 춥지만 시야가 최고예요.'],
  ['04-20', 16, 8, 'haneul', '모자반 숲 사이로 다이빙했어요.'],
  ['06-08', 20, 10, 'kenta', 'スズメダイの産卵シーズンでした。'],
  ['08-03', 27, 12, 'seoyeon', '첫 문섬 다이빙! 물이 따뜻했어요.'],
  ['08-24', 28, 15, 'freya', 'Warm on top, with a sharp thermocline at 18 m.'],
  ['10-12', 24, 25, 'xiaoyu', '十月的蚊岛，水又暖又清。'],
  ['11-16', 21, 22, 'haoran', '鰤鱼群从头顶游过。'],
];

/** Last year's dives at Munseom, which fill its chart of conditions by month. */
export default async function loadSiteReports(sample: SampleContext): Promise<void> {
  const now = sample.context.clock.now();
  await Promise.all(
    MUNSEOM_REPORTS.map(([monthAndDay, waterTempC, visibilityM, author, text]) => {
      const date = `${now.getUTCFullYear() - 1}-${monthAndDay}`;
      const dive = { date, maxDepthM: 18, bottomMin: 42, waterTempC, visibilityM };
      const ageMs = now.getTime() - Date.parse(date);
      return publishSamplePost(
        sample,
        { type: 'story', siteSlug: 'munseom', author, text, dive },
        { ageMs, mediaKeys: [] },
      );
    }),
  );
}
