import type { resorts as english } from '../en/resorts';
import type { Translation } from '../translation';

export const resorts: Translation<typeof english> = {
  errors: {
    last_operator: '潜店至少需要一名员工，请先添加其他人。',
    resort_already_operated: '该潜店已有员工入驻，请联系对方添加你。',
    application_pending: '你已申请过该潜店。',
    application_decided: '其他管理员已处理此申请。',
    too_many_courses: '最多可添加 50 门课程。',
    too_many_staff: '最多可添加 50 名员工。',
  },
  validation: {
    invalid_website: '请输入以 https:// 开头的网址。',
  },
  apply: {
    listingTitle: '潜店入驻',
  },
};
