import { readLogContent, readLogFixture } from '@sumbi/test/support/logFileFixtures';
import { describe, expect, test } from 'vitest';

const SUBSURFACE_LOG = readLogFixture('jeju.ssrf');
const UDDF_LOG = readLogFixture('palau.uddf');
const LONG_PROFILE_INDEXES = [...Array(4000).keys()];

async function readFirstDive(content) {
  return (await readLogContent(content)).dives[0];
}

function wrapSubsurfaceDive(content) {
  return `<divelog program='subsurface'><dives><dive date='2024-03-15' duration='40:00 min'>${content}</dive></dives></divelog>`;
}

describe('Subsurface', () => {
  test('reads every field of a dive', async () => {
    const { fields, profile, problems } = await readFirstDive(SUBSURFACE_LOG);
    expect(fields).toMatchObject({
      date: '2024-03-15',
      entryTime: '09:30',
      bottomMin: 45,
      durationSec: 2712,
      maxDepthM: 31.7,
      avgDepthM: 17.25,
      waterTempC: 16.5,
      visibilityM: null,
      placeName: 'Munseom',
      lat: 33.2261,
      lng: 126.5653,
      buddyName: 'Mina',
      otherBuddies: [{ userId: null, name: 'Jun' }],
      tanks: [{ sizeL: 12, o2Percent: 32, hePercent: null, startBar: 210, endBar: 60 }],
      weightKg: 6.5,
      suit: 'Drysuit',
      diveType: 'boat',
      current: 'moderate',
      tags: ['boat', 'wall'],
      rating: 4,
      tripName: 'Jeju in March',
      importedNo: 598,
      computerModel: 'Shearwater Perdix 2',
    });
    expect(profile.tempC).toEqual([18, null, 16.5, null, null, null]);
    expect(problems).toEqual([]);
  });

  test("prefers the diver's temperature to the computer's", async () => {
    const { dives } = await readLogContent(SUBSURFACE_LOG);
    expect(dives[1].fields.waterTempC).toBe(18);
  });

  test('takes the profile from the first computer and reports the others', async () => {
    const computers = [10, 11].map(
      (depth) => `<divecomputer><sample time='1:00 min' depth='${depth} m'/></divecomputer>`,
    );
    const { profile, problems } = await readFirstDive(wrapSubsurfaceDive(computers.join('')));
    expect(profile.depthM).toEqual([10]);
    expect(problems).toEqual([{ code: 'extra_computers' }]);
  });

  test('reads version 1, which has no computers or site table', async () => {
    const { fields } = await readFirstDive(
      "<!-- old --><dives><dive date='2012-02-21' duration='62:00 min'><depth max='28.29 m'/><location>Ari Atoll</location></dive></dives>",
    );
    expect(fields).toMatchObject({ maxDepthM: 28.29, placeName: 'Ari Atoll', bottomMin: 62 });
  });

  test('keeps two trips to one location apart', async () => {
    const trips = [
      ['Cebu', '2023-02-10'],
      ['Jeju', '2023-08-01'],
      ['Cebu', '2024-02-16'],
    ].map(
      ([location, date]) =>
        `<trip date='${date}' location='${location}'><dive date='${date}'/></trip>`,
    );
    const { dives } = await readLogContent(`<dives>${trips.join('')}</dives>`);
    expect(dives.map(({ fields }) => fields.tripName)).toEqual([
      'Cebu (2023-02-10)',
      'Jeju',
      'Cebu (2024-02-16)',
    ]);
  });

  test('decodes character references beyond the basic plane', async () => {
    const { fields } = await readFirstDive(wrapSubsurfaceDive('<notes>&#x1F419; &amp;lt;</notes>'));
    expect(fields.notes).toBe('🐙 &lt;');
  });

  const samples = LONG_PROFILE_INDEXES.map(
    (index) =>
      `<sample time='${index}:05 min' depth='${index / 100} m'${index % 3 ? " ndl='9:00 min'" : " temp='-1.5 C'"} pressure0='${index % 200} bar' />\n`,
  ).join('');

  test('reads a long profile the same in its usual spelling and in another', async () => {
    const log = wrapSubsurfaceDive(samples);
    const dive = await readFirstDive(log);
    expect(dive.profile.timeSec).toHaveLength(LONG_PROFILE_INDEXES.length);
    expect(await readFirstDive(log.replaceAll("'", '"'))).toEqual(dive);
  });

  test('ignores samples inside a comment', async () => {
    const dive = await readFirstDive(wrapSubsurfaceDive(`${samples}<!-- ${samples} -->`));
    expect(dive.profile.timeSec).toHaveLength(LONG_PROFILE_INDEXES.length);
  });
});

describe('Subsurface with two tank sensors', () => {
  /** Each item of `readings` is the pressure attributes of one sample. */
  function writeComputer(readings, mappings = '') {
    const samples = readings.map(
      (attributes, index) => `<sample time='${index}:00 min' depth='9.0 m' ${attributes} />\n`,
    );
    return `<divecomputer>${mappings}${samples.join('')}</divecomputer>`;
  }

  function readTwoTankDive(computers) {
    return readFirstDive(wrapSubsurfaceDive(`<cylinder /><cylinder o2='50.0%' />${computers}`));
  }

  const numberedReadings = [
    "pressure0='200.0 bar' pressure1='190.0 bar'",
    "pressure1='110.0 bar'",
    "pressure0='70.0 bar'",
  ];
  const switchedReadings = [
    "pressure='200.0 bar'",
    "pressure='190.0 bar' sensor='1'",
    "pressure='110.0 bar'",
    "pressure='70.0 bar' sensor='0'",
  ];

  test.each([
    ['numbered attributes', writeComputer(numberedReadings)],
    ['the sensor attribute of version 2', writeComputer(switchedReadings)],
    ['the second computer', writeComputer(['']) + writeComputer(numberedReadings)],
  ])("takes each tank's pressures from %s", async (_source, computers) => {
    expect((await readTwoTankDive(computers)).fields.tanks).toMatchObject([
      { o2Percent: 21, startBar: 200, endBar: 70 },
      { o2Percent: 50, startBar: 190, endBar: 110 },
    ]);
  });

  test('follows the mapping of sensors to cylinders', async () => {
    const mapping = "<tanksensormapping sensorid='0' cylinderindex='1' />";
    const { fields } = await readTwoTankDive(writeComputer(numberedReadings, mapping));
    expect(fields.tanks).toMatchObject([{ o2Percent: 50, startBar: 200, endBar: 70 }]);
  });

  test('keeps the second sensor out of the profile', async () => {
    const { profile } = await readTwoTankDive(writeComputer(switchedReadings));
    expect(profile.pressureBar).toEqual([200, null, null, 70]);
  });
});

describe('UDDF', () => {
  test('resolves untyped links, converts SI units and skips the placeholder dive', async () => {
    const { dives } = await readLogContent(UDDF_LOG);
    expect(dives).toHaveLength(1);
    expect(dives[0].fields).toMatchObject({
      durationSec: 3005.5,
      maxDepthM: 28.4,
      waterTempC: 27.5,
      visibilityM: 30.48,
      placeName: 'Blue Corner',
      buddyName: 'Mina Kim',
      computerModel: 'Teric',
      tanks: [{ sizeL: null, o2Percent: 32, hePercent: null, startBar: 205, endBar: null }],
      notes: 'Hooked in at the corner\nGrey reef sharks',
    });
  });

  test("follows the first tank and drops a silent transmitter's code", async () => {
    expect((await readFirstDive(UDDF_LOG)).profile.pressureBar).toEqual([205, null, 60]);
  });

  test.each([
    ['2024-05-20T09:30:59Z', '09:30', null],
    ['2024-05-20T09:30:00.000+00:07', '09:30', null],
    ['2024-05-20T09:30:00-03:30', '09:30', -210],
    ['20240520T0930', '09:30', null],
    ['2024-05-20T', '00:00', null],
    ['2024-05-20', null, null],
  ])('takes the clock digits of %s as written', async (dateTime, entryTime, utcOffsetMin) => {
    const { fields } = await readFirstDive(UDDF_LOG.replace('2024-05-20T09:30:59Z', dateTime));
    expect(fields).toMatchObject({ date: '2024-05-20', entryTime, utcOffsetMin });
  });

  test('reads a document with namespace prefixes', async () => {
    const prefixedLog = UDDF_LOG.replace(/<(\/?)(?=\w)/g, '<$1u:').replace('xmlns=', 'xmlns:u=');
    expect(await readFirstDive(prefixedLog)).toEqual(await readFirstDive(UDDF_LOG));
  });

  test.each([
    ['ISO-8859-1', 'latin1', ''],
    ['UTF-16', 'utf16le', '\ufeff'],
  ])('reads a document in %s', async (name, encoding, byteOrderMark) => {
    const log = UDDF_LOG.replace('utf-8', name).replace('>Blue Corner<', '>Le Sec Pâté<');
    const { fields } = await readFirstDive(Buffer.from(byteOrderMark + log, encoding));
    expect(fields.placeName).toBe('Le Sec Pâté');
  });

  test('reads a long profile the same in its usual spelling and in another', async () => {
    const waypoints = LONG_PROFILE_INDEXES.map(
      (index) =>
        `<waypoint>\n <alarm/><depth>${index / 100}</depth><divetime>${index}</divetime><tankpressure ref="a">1E+07</tankpressure><tankpressure ref="b">5</tankpressure>${index % 3 ? '' : '<temperature>290</temperature>'}${index % 50 ? '' : '<!-- note -->'}</waypoint>\n`,
    );
    const log = UDDF_LOG.replace(/<waypoint>.*<\/waypoint>/s, waypoints.join(''));
    const dive = await readFirstDive(log);
    expect(dive.profile.pressureBar).toEqual(LONG_PROFILE_INDEXES.map(() => 100));
    expect(await readFirstDive(log.replaceAll('<waypoint>', '<waypoint >'))).toEqual(dive);
  });
});

describe('UDDF with gases and pressures only in its waypoints', () => {
  async function readTanks(waypointContents, tankData = '') {
    const waypoints = waypointContents.map(
      (content, index) =>
        `<waypoint><depth>9</depth><divetime>${index}</divetime>${content}</waypoint>`,
    );
    const { fields } = await readFirstDive(`<uddf>
      <gasdefinitions><mix id="air"><o2>0.21</o2></mix><mix id="deco"><o2>0.5</o2></mix></gasdefinitions>
      <profiledata><dive>${tankData}<samples>${waypoints.join('')}</samples></dive></profiledata></uddf>`);
    return fields.tanks;
  }

  const gasSwitches = ['air', 'deco', 'air'].map((id) => `<switchmix ref="${id}"/>`);

  test('has a tank for each gas that was breathed', async () => {
    expect(await readTanks(gasSwitches)).toMatchObject([{ o2Percent: 21 }, { o2Percent: 50 }]);
  });

  test('does not repeat a gas that a tank already holds', async () => {
    const tanks = await readTanks(gasSwitches, '<tankdata><link ref="deco"/></tankdata>');
    expect(tanks).toMatchObject([{ o2Percent: 50 }, { o2Percent: 21 }]);
  });

  test('gives a single tank the readings of the first transmitter that reports', async () => {
    const readings = [200, 60].map(
      (bar) =>
        `<tankpressure ref="1">0</tankpressure><tankpressure ref="2">${bar}E5</tankpressure>`,
    );
    expect(await readTanks(readings)).toMatchObject([{ startBar: 200, endBar: 60 }]);
  });
});

describe("Shearwater Cloud's UDDF", () => {
  const log = `<uddf><generator><name>Shearwater Cloud Desktop</name></generator>
    <diver><buddy id="b"><personal><firstname>Mina Kim, Jun</firstname></personal></buddy></diver>
    <profiledata><dive><link ref="b"/><greatestdepth>18</greatestdepth>
      <notes><para>Summary:  </para><para>Gear: New fins </para><para>Issues:  </para></notes>
    </dive></profiledata></uddf>`;

  test('splits its one buddy into names', async () => {
    const { fields } = await readFirstDive(log);
    expect(fields).toMatchObject({ buddyName: 'Mina Kim', otherBuddies: [{ name: 'Jun' }] });
  });

  test('leaves out the headings of empty note sections', async () => {
    expect((await readFirstDive(log)).fields.notes).toBe('Gear: New fins');
  });
});

test("reads the elements and the five-star rating of Submersion's UDDF", async () => {
  const { fields } = await readFirstDive(`<uddf><generator><name>Submersion</name></generator>
    <divetrip id="trip_1"><name>Palau week</name></divetrip>
    <profiledata><repetitiongroup><dive>
      <informationbeforedive>
        <datetime>2024-03-15T09:30:00</datetime><link ref="trip_1"/><link ref="center_1"/>
        <divetype>recreational</divetype><entrytype>boat</entrytype>
        <equipmentused><equipmentref>equip_1</equipmentref><equipmentref>equip_2</equipmentref></equipmentused>
      </informationbeforedive>
      <informationafterdive>
        <greatestdepth>18</greatestdepth><diveduration>2100</diveduration><runtime>2700</runtime>
        <rating><ratingvalue>5</ratingvalue></rating><currentstrength>strong</currentstrength>
        <buddy><personal><firstname>Mina</firstname></personal></buddy>
        <weights><weight><amount>4</amount></weight><weight><amount>1.5</amount></weight></weights>
        <tags><tagref>tag_1</tagref></tags>
      </informationafterdive>
    </dive></repetitiongroup></profiledata>
    <applicationdata><submersion>
      <item id="equip_1"><name>5 mm</name><type>wetsuit</type></item>
      <item id="equip_2"><name>Torch</name><type>light</type></item>
      <center id="center_1"><name>Harbour Divers</name></center><tag id="tag_1"><name>Wall</name></tag>
    </submersion></applicationdata></uddf>`);
  expect(fields).toMatchObject({
    bottomMin: 45,
    rating: 5,
    current: 'strong',
    diveType: 'boat',
    buddyName: 'Mina',
    weightKg: 5.5,
    suit: '5 mm',
    equipment: ['Torch'],
    tags: ['Wall'],
    tripName: 'Palau week',
    resortName: 'Harbour Divers',
  });
});
