import type { ProfileBuilder } from '../profileBuilder';
import { parseDuration, parseNumber, parseQuantity } from '../values/measurement';
import { KELVIN_AT_ZERO_CELSIUS, PASCALS_PER_BAR, type Dimension } from '../values/units';
import type { SampleReader } from './parseXml';
import { createElement, findElement } from './xmlElement';

// These run for every sample, so each tries the exporter's usual spelling before the general parser.

function parseSampleQuantity(
  text: string | undefined,
  usualSuffix: string,
  dimension: Dimension,
): number {
  if (text === undefined) return NaN;
  const value = text.endsWith(usualSuffix) ? Number(text.slice(0, -usualSuffix.length)) : NaN;
  return Number.isNaN(value) ? (parseQuantity(text, dimension) ?? NaN) : value;
}

function parseSampleTime(text = ''): number {
  const colonIndex = text.length - ':00 min'.length;
  const timeSec =
    text[colonIndex] === ':' && text.endsWith(' min')
      ? Number(text.slice(0, colonIndex)) * 60 + Number(text.slice(colonIndex + 1, colonIndex + 3))
      : NaN;
  return Number.isNaN(timeSec) ? (parseDuration(text) ?? NaN) : timeSec;
}

export function createSubsurfaceSampleReader(): SampleReader {
  return {
    elementName: 'sample',
    startSample(getAttributes, profile) {
      const { time, depth, temp, pressure, pressure0 } = getAttributes();
      profile.addSample(
        parseSampleTime(time),
        depth === undefined ? profile.lastDepthM : parseSampleQuantity(depth, ' m', 'length'),
        parseSampleQuantity(temp, ' C', 'temperature'),
        parseSampleQuantity(pressure ?? pressure0, ' bar', 'pressure'),
      );
    },
  };
}

// No water is this cold in kelvin, and no tank this empty in pascals: the exporter used °C or bar.
const MIN_KELVIN = 200;
const MIN_PASCALS = 1000;

/** Returns NaN for 0 and for exactly 273.15 K, which exporters write for "unknown". */
export function convertUddfTemperature(value: number): number {
  if (value === 0 || Math.abs(value - KELVIN_AT_ZERO_CELSIUS) < 0.0005) return NaN;
  return value < MIN_KELVIN ? value : value - KELVIN_AT_ZERO_CELSIUS;
}

export function convertUddfPressure(value: number): number {
  return value < MIN_PASCALS ? value : value / PASCALS_PER_BAR;
}

const WAYPOINT_VALUE_NAMES = ['divetime', 'depth', 'temperature', 'tankpressure'];

export function createUddfSampleReader(): SampleReader {
  // In the order of WAYPOINT_VALUE_NAMES.
  const values: [number, number, number, number] = [NaN, NaN, NaN, NaN];
  let valueIndex = -1;
  let currentProfile: ProfileBuilder | undefined;
  // A profile has one pressure column, which follows the first tank that reports.
  let tankRef: string | undefined;
  return {
    elementName: 'waypoint',
    startSample(_getAttributes, profile) {
      if (profile !== currentProfile) tankRef = undefined;
      currentProfile = profile;
      values[0] = values[2] = values[3] = NaN;
      values[1] = profile.lastDepthM;
    },
    startChild(name, getAttributes, container) {
      valueIndex = WAYPOINT_VALUE_NAMES.indexOf(name);
      if (valueIndex === -1) {
        // The first of these describes the whole dive, so it becomes a child of <samples>.
        if ((name === 'switchmix' || name === 'divemode') && !findElement(container, name)) {
          container.children.push(createElement(name, getAttributes()));
        }
        return false;
      }
      if (name !== 'tankpressure') return true;
      const ref = getAttributes().ref ?? '';
      tankRef ??= ref;
      return ref === tankRef;
    },
    readChildText(text) {
      const value = Number(text);
      if (value) values[valueIndex] = value;
      else if (text.trim() !== '') values[valueIndex] = parseNumber(text) ?? NaN;
    },
    endSample(profile) {
      profile.addSample(
        values[0],
        values[1],
        convertUddfTemperature(values[2]),
        convertUddfPressure(values[3]),
      );
    },
  };
}
