import {
  FitMessageReaderError,
  getFitBaseTypeId,
  readFitMessages,
  type FitRawMessage,
} from 'fit-file-parser/raw';
import type { ProgressListener } from '../logFile';
import { LogFileError } from '../logFileError';
import { mapInSlices } from '../slices';

/** The numbers, in the FIT profile, of the messages and fields that describe a dive. */
const FIT_PROFILE = {
  fileId: { number: 0, fields: { manufacturer: 1, product: 2 } },
  session: {
    number: 18,
    fields: {
      startTime: 2,
      startLat: 3,
      startLng: 4,
      sport: 5,
      subSport: 6,
      elapsedMs: 7,
      endLat: 38,
      endLng: 39,
      avgDepthMm: 140,
      maxDepthMm: 141,
      minTempC: 150,
      diveNo: 156,
    },
  },
  record: { number: 20, fields: { tempC: 13, depthMm: 92 } },
  activity: { number: 34, fields: { localTimestamp: 5 } },
  gas: { number: 259, fields: { hePercent: 0, o2Percent: 1, status: 2 } },
  summary: {
    number: 268,
    fields: {
      referenceMessage: 0,
      referenceIndex: 1,
      avgDepthMm: 2,
      maxDepthMm: 3,
      diveNo: 10,
      bottomTimeMs: 11,
    },
  },
  tankUpdate: { number: 319, fields: { sensorId: 0, centibar: 1 } },
  tankSummary: { number: 323, fields: { sensorId: 0, startCentibar: 1, endCentibar: 2 } },
};

export const SESSION_MESSAGE_NUMBER = FIT_PROFILE.session.number;

type MessageName = keyof typeof FIT_PROFILE;
export type FitMessage<Name extends MessageName> = Partial<
  Record<keyof (typeof FIT_PROFILE)[Name]['fields'] | 'timestamp', number>
>;
export type FitMessages = { [Name in MessageName]: FitMessage<Name>[] };

/** The integer base types by id, each with the value that means "invalid". */
const INTEGER_TYPES = new Map([
  [0, { getter: 'getUint8', invalid: 0xff }],
  [1, { getter: 'getInt8', invalid: 0x7f }],
  [2, { getter: 'getUint8', invalid: 0xff }],
  [3, { getter: 'getInt16', invalid: 0x7fff }],
  [4, { getter: 'getUint16', invalid: 0xffff }],
  [5, { getter: 'getInt32', invalid: 0x7fffffff }],
  [6, { getter: 'getUint32', invalid: 0xffffffff }],
  [12, { getter: 'getUint32', invalid: 0 }],
] as [number, { getter: `get${'Int' | 'Uint'}${8 | 16 | 32}`; invalid: number }][]);

function readInteger(message: FitRawMessage, fieldNumber: number): number | undefined {
  const field = message.fields.find((candidate) => candidate.fieldNumber === fieldNumber);
  const type = field && INTEGER_TYPES.get(getFitBaseTypeId(field.baseType) ?? -1);
  if (!field || !type) return undefined;
  const view = new DataView(field.bytes.buffer, field.bytes.byteOffset, field.size);
  const value = view[type.getter](0, message.littleEndian);
  return value === type.invalid ? undefined : value;
}

/** A watch appends a heart-rate strap's download as further FIT files. The first is the activity. */
function selectFirstFile(bytes: Uint8Array): Uint8Array {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const [headerBytes, dataBytes, checksumBytes] = [view.getUint8(0), view.getUint32(4, true), 2];
  const fileBytes = headerBytes + dataBytes + checksumBytes;
  if (bytes.length < fileBytes) throw new LogFileError('truncated');
  return bytes.subarray(0, fileBytes);
}

function readRawMessages(bytes: Uint8Array): FitRawMessage[] {
  const messageNumbers = Object.values(FIT_PROFILE).map(({ number }) => number);
  try {
    return readFitMessages(bytes, { messageNumbers }).messages;
  } catch (error) {
    if (!(error instanceof FitMessageReaderError)) throw error;
    throw new LogFileError('malformed', error.code === 'invalid_crc' ? 'FIT CRC' : 'FIT');
  }
}

const FIELDS_BY_MESSAGE_NUMBER = new Map(
  Object.values(FIT_PROFILE).map(({ number, fields }) => [number, Object.entries(fields)]),
);

function decodeMessage(rawMessage: FitRawMessage): Record<string, number | undefined> {
  const message: Record<string, number | undefined> = { timestamp: rawMessage.timestamp };
  for (const [name, fieldNumber] of FIELDS_BY_MESSAGE_NUMBER.get(rawMessage.globalMessageNumber)!) {
    message[name] = readInteger(rawMessage, fieldNumber);
  }
  return message;
}

/** Decodes the dive messages of a FIT file, unscaled and in file order. */
export async function decodeFitMessages(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<FitMessages> {
  const rawMessages = readRawMessages(selectFirstFile(bytes));
  const messages = await mapInSlices(rawMessages, decodeMessage, onProgress);
  const entries = Object.entries(FIT_PROFILE).map(([messageName, { number }]) => [
    messageName,
    messages.filter((_message, index) => rawMessages[index]!.globalMessageNumber === number),
  ]);
  return Object.fromEntries(entries);
}
