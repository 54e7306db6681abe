import { assertDiveCount } from '../limits';
import type { ByteSource, ImportedDive, LogFile, ProgressListener } from '../logFile';
import { LogFileError } from '../logFileError';
import { scaleProgress } from '../slices';
import { parseXml } from './parseXml';
import { createSubsurfaceSampleReader, createUddfSampleReader } from './sampleReaders';
import { readSubsurfaceDives } from './subsurface';
import { readUddfDives } from './uddf';

const XML_FORMATS = {
  subsurface: { createSampleReader: createSubsurfaceSampleReader, readDives: readSubsurfaceDives },
  uddf: { createSampleReader: createUddfSampleReader, readDives: readUddfDives },
};
const PARSING_SHARE = 0.9;

function getXmlFormat(rootName: string): keyof typeof XML_FORMATS {
  if (rootName === 'uddf') return 'uddf';
  if (rootName === 'divelog' || rootName === 'dives') return 'subsurface';
  throw new LogFileError('foreign_format', `XML <${rootName}>`);
}

export async function readXmlLog(
  source: ByteSource,
  onProgress?: ProgressListener,
): Promise<LogFile> {
  const roots = await parseXml(
    source,
    (rootName) => XML_FORMATS[getXmlFormat(rootName)].createSampleReader(),
    scaleProgress(onProgress, 0, PARSING_SHARE),
  );
  if (!roots[0]) throw new LogFileError('truncated');
  const format = getXmlFormat(roots[0].name);
  let dives: ImportedDive[] = [];
  for (const root of roots) {
    if (root.name !== roots[0].name) throw new LogFileError('malformed', `XML: <${root.name}>`);
    const onDiveProgress = scaleProgress(onProgress, PARSING_SHARE, 1);
    dives = dives.concat(await XML_FORMATS[format].readDives(root, onDiveProgress));
    assertDiveCount(dives.length);
  }
  return { format, dives, problems: [] };
}
