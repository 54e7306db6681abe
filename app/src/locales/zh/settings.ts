import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  guestHint: '登录后，设置会同步到所有设备。',
  editProfile: '编辑资料',
  privacy: '隐私',
  blockedMembers: '已屏蔽的用户',
  deleteAccount: '注销账号',
  display: {
    title: '显示',
    language: '语言',
    theme: '主题',
    units: '单位',
  },
  themes: {
    system: '跟随系统',
    light: '浅色',
    dark: '深色',
  },
  units: {
    metric: '公制 (m, °C)',
    imperial: '英制 (ft, °F)',
  },
  menu: {
    title: '底部菜单',
    hint: '选择 {{min}} 至 {{max}} 项功能并拖动排序。第一项为首页，“我的”固定在最后。',
    full: '菜单已满，关闭一项后才能添加。',
    addMore_other: '再开启 {{count}} 项功能即可应用此菜单。',
    moveUp: '上移{{label}}',
    moveDown: '下移{{label}}',
  },
  notifications: {
    likes: '点赞',
    comments: '评论和提及',
    follows: '新粉丝',
    messages: '私信',
    bookings: '预订和课程',
    dives: '分享给你的日志',
  },
  credits: {
    title: '致谢与许可',
    contentTitle: '初始内容',
    content:
      '初始指南、物种列表、潜点介绍及翻译由语言模型撰写，未经潜水专业人士审核，不能替代培训、潜前简报或医疗建议。',
    sourcesTitle: '地图、字体与图标',
    openStreetMap: '地图数据 © OpenStreetMap 贡献者，Open Database License',
    naturalEarth: '海岸线与边界，公有领域',
    pretendard: '字体 © Kil Hyung-jin，SIL Open Font License 1.1',
    icons: '图标：Pictogrammers，Apache License 2.0',
    librariesTitle: '开源库',
    tagline: '你的潜水日志、潜伴和下一次旅程。',
  },
};
