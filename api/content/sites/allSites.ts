import { AMERICAS_SITES } from './americas';
import { AUSTRALIA_SITES } from './australia';
import { CHINA_AND_TAIWAN_SITES } from './chinaAndTaiwan';
import { INDONESIA_SITES } from './indonesia';
import { JEJU_SITES } from './jeju';
import { KOREAN_COASTS_SITES } from './koreanCoasts';
import { MAINLAND_JAPAN_SITES } from './mainlandJapan';
import { MALDIVES_SITES } from './maldives';
import { PACIFIC_ISLANDS_SITES } from './pacificIslands';
import { PHILIPPINES_SITES } from './philippines';
import { RED_SEA_SITES } from './redSea';
import { SUBTROPICAL_JAPAN_SITES } from './subtropicalJapan';
import { THAILAND_AND_MALAYSIA_SITES } from './thailandAndMalaysia';

/** Model-written. Positions are approximate, and a site is unverified until a moderator confirms it. */
export const STARTER_SITES = [
  ...JEJU_SITES,
  ...KOREAN_COASTS_SITES,
  ...MAINLAND_JAPAN_SITES,
  ...SUBTROPICAL_JAPAN_SITES,
  ...CHINA_AND_TAIWAN_SITES,
  ...PHILIPPINES_SITES,
  ...INDONESIA_SITES,
  ...THAILAND_AND_MALAYSIA_SITES,
  ...PACIFIC_ISLANDS_SITES,
  ...MALDIVES_SITES,
  ...RED_SEA_SITES,
  ...AUSTRALIA_SITES,
  ...AMERICAS_SITES,
].flatMap(({ sites, ...group }) => sites.map((site) => ({ ...site, ...group })));
