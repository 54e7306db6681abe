import type { payments as english } from '../en/payments';
import type { Translation } from '../translation';

export const payments: Translation<typeof english> = {
  status: {
    none: '成为支持者',
    active: '你已是支持者',
    lapsed: '会员已失效',
    invitation: '会员的支持让 Sumbi 持续运营。',
    activeUntil: '有效期至 {{date}}，感谢支持。',
    endedOn: '已于 {{date}} 到期，已上传的文件会保留。',
  },
  benefits: {
    badge: '支持者徽章',
    badgeHint: '显示在你的个人主页',
    quota: '{{member}} GB 照片和视频空间',
    quotaHint: '普通账号为 {{standard}} GB',
    alwaysFree: '日志、导出、潜水证和安全指南对所有人免费。',
  },
  plans: {
    title: '方案',
    yearly: '一年',
    monthly: '一个月',
    duration: '{{dayCount}} 天',
    terms: '一次性付款，不会自动续费。再次购买将叠加剩余时长。',
    join: '开通会员',
    extend: '续费会员',
    restore: '恢复购买',
  },
  donate: {
    title: '捐赠',
    explanation: '一次性捐赠，用于 Sumbi 的运营，不包含会员权益。',
    suggested: '推荐金额',
    amount: '金额',
    invalidAmount: '请输入有效金额。',
    action: '捐赠 {{amount}}',
  },
  history: {
    title: '付款记录',
    empty: '会员和捐赠记录会显示在这里。',
    yearly: '一年会员',
    monthly: '一个月会员',
    donation: '捐赠',
    showEarlier: '查看更早的记录',
  },
  states: {
    pending: '待确认',
    paid: '已支付',
    failed: '失败',
    refunded: '已退款',
  },
  results: {
    joined: '会员已生效，感谢支持！',
    donated: '感谢你的捐赠！',
    pending: '付款正在确认中，无需再次支付。',
    failed: '付款未成功，未做任何更改。',
    restored: '已恢复购买。',
    nothingToRestore: '此账号没有可恢复的购买。',
  },
  storeError: '无法连接应用商店。',
  errors: {
    purchases_unavailable: '此版本的 Sumbi 暂不支持购买。',
    receipt_taken: '此购买属于其他账号。',
    receipt_invalid: '应用商店无法确认此购买。',
    donation_too_small: '低于最低捐赠金额。',
  },
};
