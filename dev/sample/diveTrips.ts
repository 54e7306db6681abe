import type { SampleHandle } from './members';

export interface SampleTrip {
  /** Null for dives that are not grouped. */
  name: string | null;
  startDaysAgo: number;
  diveCount: number;
  siteSlugs: string[];
  waterTempC: number;
  buddyName: string;
  /** Tags this member, who is offered the recent dives. */
  taggedMember?: SampleHandle;
  notes: string[];
}

const JEJU_SITES = ['seopseom', 'beomseom', 'munseom'];

export const SAMPLE_TRIPS: Partial<Record<SampleHandle, SampleTrip[]>> = {
  diver: [
    {
      name: 'First week in Seogwipo',
      startDaysAgo: 840,
      diveCount: 9,
      siteSlugs: JEJU_SITES,
      waterTempC: 23,
      buddyName: 'Joon Ko',
      notes: [
        'Two kilos too heavy. Take one off tomorrow.',
        'First time seeing the soft coral wall.',
      ],
    },
    {
      name: 'Cebu',
      startDaysAgo: 690,
      diveCount: 12,
      siteSlugs: ['moalboal', 'monad-shoal'],
      waterTempC: 27,
      buddyName: 'Marco Santos',
      notes: [
        'The sardines closed over us and it went dark.',
        'A thresher circled twice at the edge of the shoal.',
      ],
    },
    {
      name: null,
      startDaysAgo: 560,
      diveCount: 4,
      siteSlugs: ['osezaki'],
      waterTempC: 21,
      buddyName: 'Kenta',
      notes: ['Yellow frogfish by the second tyre. Mount Fuji from the surface.'],
    },
    {
      name: 'Okinawa islands',
      startDaysAgo: 450,
      diveCount: 11,
      siteSlugs: ['kerama-turtle-reef', 'manta-scramble'],
      waterTempC: 26,
      buddyName: 'Haneul',
      notes: [
        'Three green turtles asleep under one ledge.',
        'Two mantas at the cleaning station for twenty minutes.',
      ],
    },
    {
      name: 'Tulamben',
      startDaysAgo: 260,
      diveCount: 8,
      siteSlugs: ['liberty-wreck'],
      waterTempC: 28,
      buddyName: 'Freya Lund',
      notes: ['Bumphead parrotfish leaving the wreck at first light.'],
    },
    {
      name: 'Palau',
      startDaysAgo: 130,
      diveCount: 10,
      siteSlugs: ['blue-corner'],
      waterTempC: 29,
      buddyName: 'Haneul',
      notes: ['Hooked in at the corner. Grey reef sharks all along the drop-off.'],
    },
    {
      name: 'Jeju weekend',
      startDaysAgo: 7,
      diveCount: 6,
      siteSlugs: JEJU_SITES,
      waterTempC: 17,
      buddyName: 'Haneul',
      notes: [
        'Soft coral wide open in the current. Four kinds of nudibranch, and an octopus in a crack at the safety stop.',
        'A school of amberjack passed right above us.',
      ],
    },
  ],
  haneul: [
    {
      name: '가을 제주',
      startDaysAgo: 90,
      diveCount: 9,
      siteSlugs: JEJU_SITES,
      waterTempC: 23,
      buddyName: '이도윤',
      notes: ['연산호가 활짝 폈다.'],
    },
    {
      name: null,
      startDaysAgo: 2,
      diveCount: 1,
      siteSlugs: ['beomseom'],
      waterTempC: 17,
      buddyName: 'Mina Park',
      taggedMember: 'diver',
      notes: ['아치 아래에서 쏠배감펭 두 마리.'],
    },
  ],
  umi: [
    {
      name: null,
      startDaysAgo: 12,
      diveCount: 6,
      siteSlugs: ['kerama-turtle-reef'],
      waterTempC: 23,
      buddyName: '高橋健太',
      notes: ['アオウミガメが3匹。'],
    },
  ],
  xiaoyu: [
    {
      name: '诗巴丹',
      startDaysAgo: 45,
      diveCount: 5,
      siteSlugs: ['barracuda-point'],
      waterTempC: 29,
      buddyName: '王浩然',
      notes: ['海狼风暴就在眼前。'],
    },
  ],
  moderator: [
    {
      name: 'Red Sea wrecks',
      startDaysAgo: 75,
      diveCount: 4,
      siteSlugs: ['thistlegorm'],
      waterTempC: 26,
      buddyName: 'Sam',
      notes: ['Motorbikes in hold two.'],
    },
  ],
};
