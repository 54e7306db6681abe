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
    confirmMessage: '你们将看不到彼此的动态、评论和私信，并会互相取消关注。对方不会收到通知。',
    blocked: '已屏蔽{{name}}。',
    unblocked: '已取消屏蔽{{name}}。',
    listTitle: '已屏蔽的用户',
    emptyTitle: '你还没有屏蔽任何人',
    emptyHint: '可以在对方的主页、动态或对话中屏蔽对方。',
    profileTitle: '你已屏蔽{{name}}',
    profileHint: '取消屏蔽后可以重新看到对方的动态和私信。',
  },
  picker: {
    title: '选择潜友',
    search: '搜索昵称或用户名',
    emptyTitle: '查找潜友',
    emptyHint: '你关注的潜友会显示在这里，也可以搜索其他人。',
    noMatchTitle: '没有找到潜友',
    noMatchHint: '请检查拼写，或试试用户名。',
  },
  profile: {
    message: '私信',
    followsYou: '关注了你',
    membershipBadge: '支持者',
    media: '照片和视频',
    posts: '动态',
    noMedia: '还没有照片或视频',
    noPosts: '还没有动态',
    firstPostHint: '把你在水下看到的分享给其他潜友吧。',
    writePost: '发布动态',
    options: '主页选项',
  },
  shortcuts: {
    saved: '收藏',
    stamps: '印章',
    training: '课程与证书',
    membership: '会员',
  },
  guest: {
    title: '创建你的潜水主页',
    hint: '登录后即可记录日志、分享照片、关注潜友和预订潜店。',
    settings: '语言和主题',
  },
  followLists: {
    followers: {
      title: '粉丝',
      emptyTitle: '还没有粉丝',
    },
    following: {
      title: '关注',
      emptyTitle: '还没有关注任何人',
    },
    emptyHint: '可以在动态和搜索中找到其他潜友。',
  },
  edit: {
    title: '编辑资料',
    photo: '头像',
    bio: '简介',
    bioPlaceholder: '常去的海域、喜欢的生物',
    saved: '资料已保存。',
  },
};
