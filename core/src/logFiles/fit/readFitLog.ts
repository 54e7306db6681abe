import { getFitGarminProductDisplayName, getFitManufacturerName } from 'fit-file-parser/profile';
import { fitTimestampToUnixMilliseconds } from 'fit-file-parser/raw';
import type { Tank } from '../../dives/dive';
import type { DiveProfile } from '../../dives/profile';
import { roundToDigits } from '../../text/decimal';
import { MINUTE_MS } from '../../time/calendar';
import { BLANK_TANK, createImportedDive, type StatedValues } from '../importedDive';
import type { ImportedDive, LogFile, LogProblem, ProgressListener } from '../logFile';
import { LogFileError } from '../logFileError';
import { getLowestTemperature, ProfileBuilder } from '../profileBuilder';
import {
  decodeFitMessages,
  SESSION_MESSAGE_NUMBER,
  type FitMessage,
  type FitMessages,
} from './fitMessages';

const DIVING_SPORT = 53;
const APNEA_SUB_SPORTS: (number | undefined)[] = [56, 57];
const DISABLED_GAS_STATUS = 0;
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
const MAX_SESSIONS = 200;

function scaleValue(value: number | undefined, divisor: number): number | null {
  return value === undefined ? null : roundToDigits(value / divisor, 6);
}

function getUtcOffsetMin([activity]: FitMessages['activity']): number | null {
  const offsetSec = (activity?.localTimestamp ?? NaN) - (activity?.timestamp ?? NaN);
  const offsetMin = roundToDigits(offsetSec / 60, 0);
  return Math.abs(offsetMin) <= 14 * 60 ? offsetMin : null;
}

/** The library spells the Descent Mk3i as "Descent Mk 3 I". */
function joinModelNumber(product: string): string {
  return product.replace(
    /\b(Mk|G) (\d)(?: ([A-Z])\b)?/,
    (_match, series, digit, variant = '') => `${series}${digit}${variant.toLowerCase()}`,
  );
}

function getComputerModel([fileId]: FitMessages['fileId']): string | null {
  const manufacturer = getFitManufacturerName(fileId?.manufacturer);
  if (!manufacturer) return null;
  const brand = manufacturer.charAt(0).toUpperCase() + manufacturer.slice(1).replace(/_/g, ' ');
  const product = manufacturer === 'garmin' && getFitGarminProductDisplayName(fileId?.product);
  return product ? `${brand} ${joinModelNumber(product)}` : brand;
}

/** FIT does not say which transmitter is on which gas, so they are paired only for a single gas. */
function readTanks({ gas, tankSummary }: FitMessages): Tank[] {
  const gases = gas
    .filter(({ status }) => status !== DISABLED_GAS_STATUS)
    .map(({ o2Percent = null, hePercent = null }) => ({ o2Percent, hePercent }));
  const pressures = tankSummary.map(({ startCentibar, endCentibar }) => ({
    startBar: scaleValue(startCentibar, 100),
    endBar: scaleValue(endCentibar, 100),
  }));
  if (gases.length === 1 && pressures.length > 0) {
    return pressures.map((pressure) => ({ ...BLANK_TANK, ...gases[0], ...pressure }));
  }
  return [...gases, ...pressures].map((values) => ({ ...BLANK_TANK, ...values }));
}

function readProfile(
  messages: FitMessages,
  sessionIndex: number,
  problems: LogProblem[],
): DiveProfile | null {
  const startTime = messages.session[sessionIndex]?.startTime ?? NaN;
  const endTime = messages.session[sessionIndex + 1]?.startTime ?? Infinity;
  const sensorId = (messages.tankSummary[0] ?? messages.tankUpdate[0])?.sensorId;
  const centibarByTimestamp = new Map(
    messages.tankUpdate
      .filter((update) => update.sensorId === sensorId)
      .map(({ timestamp, centibar }) => [timestamp, centibar]),
  );
  const builder = new ProfileBuilder();
  // Suunto writes depth and temperature in separate records.
  let latestTempC = NaN;
  for (const { timestamp = NaN, depthMm, tempC } of messages.record) {
    if (timestamp >= endTime || (sessionIndex > 0 && timestamp < startTime)) continue;
    latestTempC = tempC ?? latestTempC;
    if (depthMm === undefined) continue;
    const pressureBar = (centibarByTimestamp.get(timestamp) ?? NaN) / 100;
    builder.addSample(Math.max(timestamp - startTime, 0), depthMm / 1000, latestTempC, pressureBar);
  }
  return builder.buildProfile(problems);
}

function readStart({ startTime }: FitMessage<'session'>, offsetMin: number | null): StatedValues {
  if (startTime === undefined) return {};
  const wallTimeMs = fitTimestampToUnixMilliseconds(startTime) + (offsetMin ?? 0) * MINUTE_MS;
  const wallTime = new Date(wallTimeMs).toISOString();
  return {
    date: wallTime.slice(0, 10),
    entryTime: wallTime.slice(11, 16),
    utcOffsetMin: offsetMin,
  };
}

function readSession(messages: FitMessages, sessionIndex: number): ImportedDive {
  const session = messages.session[sessionIndex]!;
  const problems: LogProblem[] = [];
  const profile = readProfile(messages, sessionIndex, problems);
  // Each lap has a summary too.
  const summary = messages.summary.find(
    ({ referenceMessage, referenceIndex = sessionIndex }) =>
      referenceMessage === SESSION_MESSAGE_NUMBER && referenceIndex === sessionIndex,
  );
  const utcOffsetMin = getUtcOffsetMin(messages.activity);
  if (utcOffsetMin === null) problems.push({ code: 'utc_time' });
  // Session time includes minutes at the surface, so the profile is the better second source.
  const durationMs = summary?.bottomTimeMs ?? (profile ? undefined : session.elapsedMs);
  const isFreedive = APNEA_SUB_SPORTS.includes(session.subSport);
  const values: StatedValues = {
    ...readStart(session, utcOffsetMin),
    durationSec: durationMs === undefined ? null : Math.round(durationMs / 1000),
    maxDepthM: scaleValue(summary?.maxDepthMm ?? session.maxDepthMm, 1000),
    avgDepthM: scaleValue(summary?.avgDepthMm ?? session.avgDepthMm, 1000),
    waterTempC: getLowestTemperature(session.minTempC ?? null, profile),
    lat: scaleValue(session.startLat ?? session.endLat, SEMICIRCLES_PER_DEGREE),
    lng: scaleValue(session.startLng ?? session.endLng, SEMICIRCLES_PER_DEGREE),
    tanks: isFreedive ? [] : readTanks(messages),
    diveType: isFreedive ? 'freedive' : null,
    importedNo: summary?.diveNo ?? session.diveNo,
    computerModel: getComputerModel(messages.fileId),
  };
  return createImportedDive(values, profile, problems);
}

/** Reads each diving session as one dive, a freediving session with several descents too. */
export async function readFitLog(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<LogFile> {
  const messages = await decodeFitMessages(bytes, onProgress);
  if (messages.session.length > MAX_SESSIONS) {
    throw new LogFileError('too_many_dives', String(MAX_SESSIONS));
  }
  const dives = messages.session.flatMap(({ sport }, index) =>
    sport === DIVING_SPORT ? readSession(messages, index) : [],
  );
  return { format: 'fit', dives, problems: dives.length > 0 ? [] : [{ code: 'not_a_dive' }] };
}
