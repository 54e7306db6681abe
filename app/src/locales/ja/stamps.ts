import type { stamps as english } from '../en/stamps';
import type { Translation } from '../translation';

export const stamps: Translation<typeof english> = {
  earningHint: '新しいポイント、リゾート、記念ダイブごとにスタンプがもらえます。',
  sections: {
    milestones: '記念ダイブ',
    earned: '訪れた場所',
    wishList: '行きたい場所',
    nearby: '近くで集められるスタンプ',
  },
  kinds: {
    dive_milestone: '{{diveCount}}本',
    site_visit: 'ポイント',
    resort_checkin: 'リゾート',
  },
  earnedOn: '{{date}}に獲得',
  notEarned: '未獲得',
  earnedNotice_other: 'スタンプを{{count}}個獲得しました！',
  total_other: 'スタンプ{{count}}個',
  view: '見る',
};
