import type { stamps as english } from '../en/stamps';
import type { Translation } from '../translation';

export const stamps: Translation<typeof english> = {
  earningHint: '每到一个新潜点、新潜店或达成里程碑，都能获得印章。',
  sections: {
    milestones: '里程碑',
    earned: '去过的地方',
    wishList: '想去的地方',
    nearby: '附近待收集',
  },
  kinds: {
    dive_milestone: '{{diveCount}} 潜',
    site_visit: '潜点',
    resort_checkin: '潜店',
  },
  earnedOn: '{{date}} 获得',
  notEarned: '尚未获得',
  earnedNotice_other: '获得了 {{count}} 枚印章！',
  total_other: '{{count}} 枚印章',
  view: '查看',
};
