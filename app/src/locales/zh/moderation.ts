import type { moderation as english } from '../en/moderation';
import type { Translation } from '../translation';

export const moderation: Translation<typeof english> = {
  errors: {
    report_already_decided: '其他管理员已处理此项。',
  },
  report: {
    titles: {
      post: '举报动态',
      comment: '举报评论',
      message: '举报消息',
      member: '举报用户',
    },
    hint: '管理员会进行审核，对方不会知道是谁举报的。',
    reason: '有什么问题？',
    note: '补充说明（选填）',
    send: '提交举报',
    sent: '举报已提交，谢谢。',
  },
  reasons: {
    spam: '垃圾信息',
    harassment: '骚扰',
    inappropriate: '不当内容',
    unsafe_diving: '危险潜水行为',
    wildlife_harm: '伤害海洋生物',
    other: '其他',
  },
  moderatorsOnly: '仅限管理员',
  moderatorsOnlyHint: '如需举报，请在相应内容的菜单中选择举报。',
  tabs: {
    reports: '举报',
    sites: '潜点',
    resorts: '潜店',
    history: '记录',
  },
  targets: {
    post: '动态',
    comment: '评论',
    message: '消息',
    member: '个人资料',
    site_proposal: '潜点建议',
    resort_application: '潜店申请',
  },
  cases: {
    open: {
      filter: '待处理',
      emptyTitle: '没有待处理的举报',
      emptyHint: '新的举报会按时间顺序显示在这里。',
    },
    closed: {
      filter: '已处理',
      emptyTitle: '还没有已处理的举报',
      emptyHint: '已处理的举报可以在这里更改决定。',
    },
    hidden: '已隐藏',
    reportCount_other: '{{count}}条举报',
    openPost: '打开动态',
    openAttachment: '打开附件{{position}}',
  },
  decisions: {
    hide: '隐藏',
    keepHidden: '保持隐藏',
    restore: '恢复',
    dismiss: '驳回',
  },
  decided: {
    hide: '已隐藏，并已通知作者。',
    restore: '已恢复，并已通知作者。',
    dismiss: '已驳回举报。',
  },
  formerModerator: '前管理员',
  credits: {
    hide: '由{{name}}隐藏',
    auto_hide: '已自动隐藏',
    restore: '由{{name}}恢复',
    dismiss: '由{{name}}驳回',
    approve: '由{{name}}通过',
    reject: '由{{name}}拒绝',
  },
  history: {
    emptyTitle: '还没有处理记录',
    emptyHint: '每项处理的操作人和时间都会记录在这里。',
  },
};
