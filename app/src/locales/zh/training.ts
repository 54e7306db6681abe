import type { training as english } from '../en/training';
import type { Translation } from '../translation';

export const training: Translation<typeof english> = {
  errors: {
    own_license: '不能核验自己的证书。',
    license_changed: '客人刚刚修改了这张证书，请重新核对。',
    too_many_licenses: '最多可保存 100 张证书。',
  },
  licenses: {
    title: '证书',
    viewTitle: '潜水证',
    add: '添加证书',
    edit: '编辑证书',
    emptyTitle: '还没有证书',
    emptyHint: '把证书存在这里，没有信号也能在潜店出示。',
    agency: '认证机构',
    level: '等级',
    levelExample: '例如：进阶开放水域',
    number: '证书编号',
    issuedOn: '签发日期',
    holder: '持证人',
    photo: '证书照片',
    privacy: '除非你在预订中共享，否则仅自己可见。',
    checked: '已核验',
    checkedBy: '{{resort}}已于 {{date}} 核验。这是潜店的核验，不代表认证机构。',
    notChecked: '由潜水员本人填写，尚无潜店核验。',
    verify: '标记为已核验',
    editClearsCheck: '保存修改后，潜店的核验标记将被清除。',
    deleteTitle: '要删除这张证书吗？',
    deleteMessage: '照片会一并删除，潜店也将无法查看。',
  },
  courses: {
    title: '课程',
    progress: '课程进度',
    emptyTitle: '还没有课程',
    emptyHint: '在潜店预订课程，确认后会显示在这里。',
    findResort: '查找潜店',
  },
  students: {
    title: '学员',
    emptyTitle: '还没有学员',
    emptyHint: '确认课程预订后，客人即成为学员。',
  },
  states: {
    enrolled: '已报名',
    in_progress: '学习中',
    passed: '已通过',
  },
};
