import { MAX_TANK_COUNT } from '../../dives/dive';
import type { ProfileBuilder } from '../profileBuilder';
import { parseDuration, parseNumber, parseQuantity } from '../values/measurement';
import { convertUddfPressure, convertUddfTemperature } from './uddfConventions';
import { createElement, type XmlAttributes, type XmlElement } from './xmlElement';

/** Reads the sample elements of one format, which are nearly all of a file. */
export interface SampleReader {
  elementName: string;
  startSample(profile: ProfileBuilder, getAttributes: () => XmlAttributes): void;
  /** Returns true if `readChildText` needs the text of this child. */
  startChild?(name: string, getAttributes: () => XmlAttributes, container: XmlElement): boolean;
  readChildText?(text: string): void;
  endSample?(profile: ProfileBuilder): void;
  /**
   * Reads the samples at `index` that are spelled in the usual way, and returns the index after
   * them. A regular expression is several times faster than the parser, above all without a JIT.
   */
  readPlainSamples(
    text: string,
    index: number,
    profile: ProfileBuilder,
    container: XmlElement,
  ): number;
}

const PLAIN_SUBSURFACE_SAMPLE =
  /<sample time='(\d+):([0-5]\d) min' depth='(\d+(?:\.\d+)?) m'(?: temp='(-?\d+(?:\.\d+)?) C')?(?: pressure0?='(\d+(?:\.\d+)?) bar')?(?: (?!temp=|pressure\d*=|sensor=)\w+='[^'<]*')* ?\/>\s*/y;

const PRESSURE_ATTRIBUTE = 'pressure';
const FIRST_SENSOR_ID = '0';

export function createSubsurfaceSampleReader(): SampleReader {
  // Version 3 numbers the attribute, as in pressure1. Version 2 names the sensor when it changes.
  let currentSensorId = FIRST_SENSOR_ID;
  let currentProfile: ProfileBuilder | undefined;

  /** Records every sensor's reading, and returns the one for the profile's pressure column. */
  function readPressures(profile: ProfileBuilder, attributes: XmlAttributes): number {
    if (profile !== currentProfile) currentSensorId = FIRST_SENSOR_ID;
    currentProfile = profile;
    currentSensorId = attributes.sensor ?? currentSensorId;
    let profileBar = NaN;
    for (const name in attributes) {
      if (!name.startsWith(PRESSURE_ATTRIBUTE)) continue;
      const sensorId = name.slice(PRESSURE_ATTRIBUTE.length) || currentSensorId;
      const pressureBar = parseQuantity(attributes[name] ?? '', 'pressure') ?? NaN;
      if (profile.addSensorReading(sensorId, pressureBar)) profileBar = pressureBar;
    }
    return profileBar;
  }

  return {
    elementName: 'sample',
    startSample(profile, getAttributes) {
      const attributes = getAttributes();
      const { time = '', depth, temp } = attributes;
      profile.addSample(
        parseDuration(time) ?? NaN,
        depth ? (parseQuantity(depth, 'length') ?? NaN) : profile.lastDepthM,
        temp ? (parseQuantity(temp, 'temperature') ?? NaN) : NaN,
        readPressures(profile, attributes),
      );
    },
    readPlainSamples(text, startIndex, profile) {
      PLAIN_SUBSURFACE_SAMPLE.lastIndex = startIndex;
      for (;;) {
        const index = PLAIN_SUBSURFACE_SAMPLE.lastIndex;
        const match = PLAIN_SUBSURFACE_SAMPLE.exec(text);
        if (!match) return index;
        const timeSec = parseInt(match[1]!, 10) * 60 + parseInt(match[2]!, 10);
        const tempC = match[4] ? parseFloat(match[4]) : NaN;
        const sensorBar = match[5] ? parseFloat(match[5]) : NaN;
        const pressureBar = profile.addSensorReading(currentSensorId, sensorBar) ? sensorBar : NaN;
        profile.addSample(timeSec, parseFloat(match[3]!), tempC, pressureBar);
      }
    },
  };
}

const WAYPOINT_START_TAG = '<waypoint>';
/** Matches the end of a waypoint, or a child as its name, first attribute and text. */
const PLAIN_WAYPOINT_PART =
  /\s*<(?:\/waypoint>\s*|(\w+)(?: (\w+)="([^"<]*)"(?: \w+="[^"<]*")*)?(?:>([^<&]*)<\/\1>| ?\/>))/y;
const WAYPOINT_VALUE_NAMES = ['divetime', 'depth', 'temperature', 'tankpressure'];
const PRESSURE_INDEX = WAYPOINT_VALUE_NAMES.indexOf('tankpressure');

class UddfSampleReader implements SampleReader {
  readonly elementName = 'waypoint';
  /** In the order of WAYPOINT_VALUE_NAMES. */
  private readonly values: [number, number, number, number] = [NaN, NaN, NaN, NaN];
  private valueIndex = -1;
  private profile: ProfileBuilder | undefined;
  private tankRef = '';

  startSample(profile: ProfileBuilder): void {
    this.profile = profile;
    this.values[0] = this.values[2] = this.values[3] = NaN;
    this.values[1] = profile.lastDepthM;
  }

  startChild(name: string, getAttributes: () => XmlAttributes, container: XmlElement): boolean {
    this.valueIndex = WAYPOINT_VALUE_NAMES.indexOf(name);
    if (name === 'tankpressure') this.tankRef = getAttributes().ref ?? '';
    // The first mode and each gas describe the whole dive, so they become children of <samples>.
    if (name === 'switchmix' || name === 'divemode') {
      const { children } = container;
      const element = createElement(name, getAttributes());
      const isNew = !children.some(
        (child) => child.name === name && child.attributes.ref === element.attributes.ref,
      );
      if (isNew && children.length <= MAX_TANK_COUNT) children.push(element);
    }
    return this.valueIndex !== -1;
  }

  readChildText(text: string): void {
    if (text.trim() === '') return;
    const value = Number(text) || (parseNumber(text) ?? NaN);
    if (this.valueIndex !== PRESSURE_INDEX) {
      this.values[this.valueIndex] = value;
      return;
    }
    const pressureBar = convertUddfPressure(value);
    if (this.profile!.addSensorReading(this.tankRef, pressureBar)) {
      this.values[PRESSURE_INDEX] = pressureBar;
    }
  }

  endSample(profile: ProfileBuilder): void {
    const { values } = this;
    const tempC = convertUddfTemperature(values[2]);
    profile.addSample(values[0], values[1], tempC, values[3]);
  }

  readPlainSamples(
    text: string,
    startIndex: number,
    profile: ProfileBuilder,
    container: XmlElement,
  ): number {
    let index = startIndex;
    let part: RegExpExecArray | null = null;
    const getAttributes = (): XmlAttributes => (part?.[2] ? { [part[2]]: part[3] } : {});
    while (text.startsWith(WAYPOINT_START_TAG, index)) {
      this.startSample(profile);
      PLAIN_WAYPOINT_PART.lastIndex = index + WAYPOINT_START_TAG.length;
      while ((part = PLAIN_WAYPOINT_PART.exec(text)) && part[1]) {
        if (this.startChild(part[1], getAttributes, container)) this.readChildText(part[4] ?? '');
      }
      if (!part) break;
      this.endSample(profile);
      index = PLAIN_WAYPOINT_PART.lastIndex;
    }
    return index;
  }
}

export function createUddfSampleReader(): SampleReader {
  return new UddfSampleReader();
}
