import type { map as english } from '../en/map';
import type { Translation } from '../translation';

export const map: Translation<typeof english> = {
  canvas: '潜点和潜店地图',
  kinds: {
    site: '潜点',
    resort: '潜店',
    dives: '我的潜水',
  },
  lists: {
    visited: '去过',
    wishList: '想去',
  },
  cluster: '{{name}}附近的 {{total}} 个地点',
  samePosition: '此处有 {{total}} 个地点',
  diveCount_other: '{{count}} 潜',
  myPosition: '我的位置',
  locateMe: '定位到我',
  zoomIn: '放大',
  zoomOut: '缩小',
  noDives: '记录带有潜点或 GPS 位置的日志后，就会显示在这里。',
  unavailable: '此版本的应用无法显示地图。',
  list: {
    inView_other: '当前范围内 {{total}} 个地点',
    matches_other: '全球 {{total}} 个地点',
    notLoaded: '地点尚未加载',
    fromMe: '距你的位置',
    fromCenter: '距地图中心',
    showMap: '显示地图',
    emptyTitle: '没有找到地点',
    emptyHint: '缩小或移动地图以查看更多。',
    filteredHint: '换个名称或减少筛选条件试试。',
    clearFilters: '清除筛选',
  },
  add: {
    title: '添加地点',
    siteHint: '仅自己可见，离线也能添加。',
    resort: '登记我的潜店',
    resortHint: '适用于想接受预订的经营者。',
  },
  positionPicker: {
    title: '选择位置',
    hint: '移动地图，对准图钉。',
    confirm: '使用此位置',
  },
};
