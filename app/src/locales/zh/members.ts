import type { members as english } from '../en/members';
import type { Translation } from '../translation';

export const members: Translation<typeof english> = {
  errors: {
    target_is_self: '无法对自己的账号执行此操作。',
  },
  follow: {
    follow: '关注',
    following: '已关注',
    followMember: '关注{{name}}',
    followingMember: '已关注{{name}}',
  },
  block: {
    block: '屏蔽',
    unblock: '取消屏蔽',
    unblockMember: '取消屏蔽{{name}}',
    confirmTitle: '要屏蔽{{name}}吗？',
    confirmMessage: '你们将看不到彼此的帖子、评论和私信，并会互相取消关注。对方不会收到通知。',
    blocked: '已屏蔽{{name}}。',
    unblocked: '已取消屏蔽{{name}}。',
  },
  picker: {
    title: '选择潜友',
    search: '搜索昵称或用户名',
    emptyTitle: '查找潜友',
    emptyHint: '你关注的潜友会显示在这里，也可以搜索其他人。',
    noMatchTitle: '没有找到潜友',
    noMatchHint: '请检查拼写，或试试用户名。',
  },
};
