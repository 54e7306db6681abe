import type { CURRENTS, DIVE_TYPES, Tank } from '../../dives/dive';
import { roundToDigits } from '../../text/decimal';
import { createVocabulary } from './vocabulary';

export const findDiveType = createVocabulary<(typeof DIVE_TYPES)[number]>({
  boat: 'boat boatdive small-boat charter-boat live-aboard 보트 보트다이빙 ボート ボートダイブ 船潜 船潛',
  shore:
    'shore shoredive beach beach-shore pier landside 비치 비치다이빙 해변 ビーチ ビーチダイブ 岸潜 岸潛',
  drift: 'drift driftdive 드리프트 조류다이빙 ドリフト 放流 放流潜水',
  night: 'night nightdive 야간 야간다이빙 나이트 ナイト ナイトダイブ 夜潜 夜潛',
  wreck: 'wreck wreckdive 난파선 렉 レック 沈船 沉船',
  cave: 'cave cavedive cavern 동굴 케이브 ケーブ 洞窟 洞穴 洞潜',
  training: 'training student course education learning 교육 훈련 講習 トレーニング 培训 训练 课程',
  freedive: 'freedive freediving apnea apnoe 프리다이빙 フリーダイビング 自由潜 自由潜水',
});

export const findCurrent = createVocabulary<(typeof CURRENTS)[number]>({
  none: 'none no no-current 없음 なし 無し 无 無 无流',
  light: 'light mild weak slight low very-mild-current mild-current 약 약함 弱 弱い 轻微 微流',
  moderate: 'moderate medium moderate-current 중 중간 보통 中 普通 ふつう 中程度 やや強い 中等',
  strong: 'strong hard heavy high hard-current very-hard-current 강 강함 強 強い 强 强流',
});

/** Files give a gas as either a fraction or a percentage. */
export function convertToPercent(share: number): number {
  return roundToDigits(share <= 1 ? share * 100 : share, 2);
}

/** A bare 1 is a yes under "Nitrox". "Air/EAN50", "EAN32+Air" and "EAN32/50" are two gases. */
const NOT_ONE_GAS = /^1$|^\D*[/+]|[/+]\D*$|^(ean|nitrox|nx).*\//i;

/** Parses "Air", "EAN32", "Nitrox (32)", "32%", "0.32" or "18/45". */
export function parseGas(text: string): Pick<Tank, 'o2Percent' | 'hePercent'> | undefined {
  const gas = text.normalize('NFKC').trim();
  if (/^(air|luft|공기|에어|空気|エアー?|空气)$/i.test(gas))
    return { o2Percent: 21, hePercent: null };
  if (NOT_ONE_GAS.test(gas)) return undefined;
  const match = /^\D*(\d+(?:[.,]\d+)?)(?:\s*\/\s*(\d+))?\D*$/.exec(gas.replace(/\bo2\b/i, ''));
  if (!match) return undefined;
  return {
    o2Percent: convertToPercent(Number(match[1]!.replace(',', '.'))),
    hePercent: match[2] ? Number(match[2]) : null,
  };
}
