import type { moderation as english } from '../en/moderation';
import type { Translation } from '../translation';

export const moderation: Translation<typeof english> = {
  errors: {
    report_already_decided: '其他管理员已处理此项。',
  },
  report: {
    titles: {
      post: '举报帖子',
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
};
