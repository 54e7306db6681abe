import type { marineLife as english } from '../en/marineLife';
import type { Translation } from '../translation';

export const marineLife: Translation<typeof english> = {
  title: '관찰 기록',
  add: '관찰 기록 추가',
  edit: '관찰 기록 수정',
  showMore: '더 보기',
  emptyTitle: '무엇을 만났나요?',
  emptyHint: '사진을 추가하고, 다이빙한 해역에 사는 생물 중에서 골라 보세요.',
  chooseTitle: '관찰 기록을 고르세요',
  privateHint: '관찰 기록은 나만 볼 수 있어요.',
  ownLabel: '직접 입력한 이름',
  deleteTitle: '관찰 기록을 삭제할까요?',
  deleteMessage: '사진도 함께 삭제돼요.',
  form: {
    photo: '사진',
    photoRequired: '사진을 추가하세요.',
    dive: '로그',
    linkDive: '로그 연결',
    site: '포인트',
    chooseSite: '포인트 선택',
    species: '생물 종',
    chooseSpecies: '생물 선택',
    speciesRequired: '생물을 고르거나 이름을 직접 입력하세요.',
    date: '날짜',
    count: '개체 수',
    countRange: '1~{{max}} 사이로 입력하세요.',
  },
  picker: {
    search: '이름 또는 학명',
    rankedByRegion: '이 해역에 사는 생물이 먼저 나와요. 사진과 비교해 보세요.',
    chooseSiteHint: '포인트를 고르면 그 해역의 생물이 먼저 나와요.',
    useOwnLabel: '‘{{label}}’ 이름으로 직접 기록',
    inRegion: '이 해역',
  },
};
