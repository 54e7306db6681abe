import type { logbook as english } from '../en/logbook';
import type { Translation } from '../translation';

export const logbook: Translation<typeof english> = {
  guestHint: '没有信号也能记录日志，并同步到你的所有设备。',
  errors: {
    dive_conflict: '这条日志已在另一台设备上修改。',
  },
  validation: {
    gas_over_100_percent: 'O₂ 与 He 之和不能超过 100%。',
  },
  untitledDive: '潜水',
  diveCount_other: '{{count}} 潜',
  syncStates: {
    synced: '已同步',
    local: '仅本机',
    conflict: '有冲突',
    refused: '需修改',
  },
  actions: {
    addDive: '添加日志',
    import: '导入日志',
  },
  empty: {
    title: '添加你的第一条潜水日志',
    hint: '只需填写深度和时长，没有信号也能保存。',
  },
  summary: {
    dives: '潜水次数',
    totalTime: '总潜水时长',
    deepest: '最大深度',
    includesEarlier_other: '次数包含此前的 {{count}} 潜。',
    chartLabel_other: '最近 {{count}} 潜的深度图，最深 {{depth}}',
  },
  search: {
    label: '搜索日志',
    emptyTitle: '没有符合条件的日志',
  },
  picker: {
    title: '选择日志',
    emptyTitle: '还没有潜水日志',
  },
};
