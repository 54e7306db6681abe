import type { marineLife as english } from '../en/marineLife';
import type { Translation } from '../translation';

export const marineLife: Translation<typeof english> = {
  title: '观察记录',
  add: '添加观察记录',
  edit: '编辑观察记录',
  showMore: '显示更多',
  emptyTitle: '你遇见了什么？',
  emptyHint: '添加照片，再从潜水海域的常见物种中挑选。',
  chooseTitle: '选择一条观察记录',
  privateHint: '观察记录仅自己可见。',
  ownLabel: '自定义名称',
  deleteTitle: '要删除这条观察记录吗？',
  deleteMessage: '照片会一并删除。',
  form: {
    photo: '照片',
    photoRequired: '请添加照片。',
    dive: '日志',
    linkDive: '关联日志',
    site: '潜点',
    chooseSite: '选择潜点',
    species: '物种',
    chooseSpecies: '选择物种',
    speciesRequired: '请选择物种或输入自定义名称。',
    date: '日期',
    count: '数量',
    countRange: '请输入 1 到 {{max}}。',
  },
  picker: {
    search: '名称或学名',
    rankedByRegion: '该海域的物种排在前面，请与照片对照。',
    chooseSiteHint: '选择潜点后，该海域的物种会排在前面。',
    useOwnLabel: '用“{{label}}”作为自定义名称',
    inRegion: '本海域',
  },
};
