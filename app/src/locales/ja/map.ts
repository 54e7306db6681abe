import type { map as english } from '../en/map';
import type { Translation } from '../translation';

export const map: Translation<typeof english> = {
  canvas: 'ポイントとリゾートのマップ',
  kinds: {
    site: 'ポイント',
    resort: 'リゾート',
    dives: '自分のダイビング',
  },
  lists: {
    visited: '潜った場所',
    wishList: '行きたい場所',
  },
  cluster: '{{name}}周辺の{{total}}か所',
  samePosition: 'この地点の{{total}}か所',
  diveCount_other: '{{count}}本',
  myPosition: '現在地',
  locateMe: '現在地を表示',
  zoomIn: '拡大',
  zoomOut: '縮小',
  noDives: 'ポイントかGPS位置を付けてログを残すと、ここに表示されます。',
  unavailable: 'このバージョンのアプリではマップを表示できません。',
  list: {
    inView_other: 'この範囲に{{total}}か所',
    matches_other: '世界で{{total}}か所',
    notLoaded: '場所はまだ読み込まれていません',
    fromMe: '現在地から',
    fromCenter: 'マップの中心から',
    showMap: 'マップを表示',
    emptyTitle: '場所が見つかりません',
    emptyHint: 'マップを縮小するか動かしてみてください。',
    filteredHint: '別の名前にするか、条件を減らしてみてください。',
    clearFilters: '条件をクリア',
  },
  add: {
    title: '場所を追加',
    siteHint: '自分だけに表示されます。オフラインでも使えます。',
    resort: 'リゾートを掲載する',
    resortHint: '予約を受け付けたい運営者向けです。',
  },
  positionPicker: {
    title: '位置を選ぶ',
    hint: 'マップを動かしてピンに合わせます。',
    confirm: 'この位置にする',
  },
};
