import type { messages as english } from '../en/messages';
import type { Translation } from '../translation';

export const messages: Translation<typeof english> = {
  errors: {
    recipient_unavailable: '此对话目前没有人可以接收消息。',
  },
  bookingOn: '{{date}}的预订',
  hiddenMessage: '已被管理员隐藏',
  composer: {
    label: '消息',
    addPhoto: '添加照片',
    removePhoto: '移除照片',
  },
  list: {
    newMessage: '新消息',
    findDiver: '查找潜友',
    emptyTitle: '还没有消息',
    emptyHint: '和潜伴约一次潜水，或向潜店咨询预订。',
    chooseThread: '请选择一个对话',
    photo: '照片',
    ownPreview: '我：{{text}}',
  },
  menu: {
    title: '对话选项',
    viewBooking: '查看预订',
    viewProfile: '查看主页',
    reportMessage: '举报消息',
  },
  thread: {
    emptyTitle: '打个招呼吧',
    emptyHint: '这里的消息和照片仅你们两人可见。',
    emptyBookingHint: '预订的客人和潜店员工可以查看此对话。',
    loadEarlier: '查看更早的消息',
    openPhoto: '打开照片',
    sending: '发送中…',
    notSent: '未发送',
    chooseMessage: '请选择要举报的消息。',
    reportThisMessage: '举报这条消息',
  },
};
