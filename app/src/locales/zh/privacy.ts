import type { privacy as english } from '../en/privacy';
import type { Translation } from '../translation';

export const privacy: Translation<typeof english> = {
  download: {
    title: '先保存一份副本',
    action: '下载我的数据',
    hint: '日志、动态、照片和视频将打包为一个 ZIP 文件',
    exportLog: '导出日志',
    exportLogHint: '可在其他潜水日志应用中打开',
    unsyncedDives_other:
      '有 {{count}} 条日志尚未同步，不会包含在 ZIP 文件中。如需保留，请导出日志。',
  },
  phases: {
    title: '注销流程',
    now: {
      title: '立即生效',
      detail: '个人主页和动态将被隐藏，未开始的预订将被取消，所有设备都会退出登录。',
    },
    grace: {
      title: '{{dayCount}} 天内',
      detail: '重新登录即可保留账号，已取消的预订不会恢复。',
    },
    purge: {
      title: '{{dayCount}} 天后',
      detail:
        '你的日志、动态、私信、文件和会员资格将被永久删除。潜伴的日志和潜店记录会保留，但不再含有你的名字。',
    },
  },
  handover: {
    title: '移交{{resortName}}',
    explanation: '你是该潜店唯一的运营者。若无人接手，潜店将停止接受预订，未到店的预订也会被取消。',
    choose: '选择新运营者',
    confirmMessage: '{{displayName}}（@{{handle}}）将管理该潜店，并可查看客人的预订。',
    confirm: '移交',
    done: '{{displayName}} 已成为运营者。',
  },
  deletion: {
    action: '注销我的账号',
    actionWithoutHandover: '不移交，直接注销',
    confirmTitle: '要注销账号吗？',
    confirmMessage: '账号将立即隐藏。若 {{dayCount}} 天内未再登录，将被永久删除。',
    confirm: '注销',
    requested: '账号将在 {{dayCount}} 天后删除，重新登录即可取消。',
  },
  errors: {
    handover_required: '你是潜店唯一的运营者，请先选择接手人。',
  },
};
