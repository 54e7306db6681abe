import { diveEndpoints } from '@sumbi/core/dives/endpoints';
import { guideEndpoints } from '@sumbi/core/guides/endpoints';
import { marineLifeEndpoints } from '@sumbi/core/marineLife/endpoints';
import { trainingEndpoints } from '@sumbi/core/training/endpoints';
import { randomUUID } from 'node:crypto';
import type { MemberCaller } from '../../server/apiCaller';
import type { SampleContext } from '../loadSampleContent';
import { uploadSamplePicture } from '../pictures';

const LICENSES = [
  { agency: 'PADI', level: 'Rescue Diver', number: 'SAMPLE-24061', issuedOn: '2024-06-15' },
  { agency: 'SSI', level: 'Enriched Air Nitrox', number: 'SAMPLE-23114', issuedOn: '2023-11-04' },
];

const SIGHTINGS = [
  { subject: 'turtle', name: 'Green turtle', count: 2 },
  { subject: 'manta', name: 'Reef manta ray', count: 5 },
  { subject: 'octopus', name: 'Day octopus', count: 1 },
] as const;

async function addObservations(diver: MemberCaller): Promise<void> {
  const { items: dives } = await diver.call(diveEndpoints.listDiveLogs, { query: {} });
  const { items: speciesList } = await diver.call(marineLifeEndpoints.listSpecies, { query: {} });
  for (const [index, { subject, name, count }] of SIGHTINGS.entries()) {
    const dive = dives[index]!;
    const body = {
      count,
      candidateLabel: name,
      speciesId: speciesList.find((species) => species.commonNames.en === name)?.id,
      photoKey: (await uploadSamplePicture(diver, name, { subject, aspect: 4 / 3 })).key,
      observedAt: `${dive.date}T12:00:00+09:00`,
      diveLogId: dive.id,
      siteId: dive.siteId,
    };
    await diver.call(marineLifeEndpoints.putObservation, { params: { id: randomUUID() }, body });
  }
}

export default async function loadTrainingAndMarineLife({
  members: { diver },
}: SampleContext): Promise<void> {
  for (const body of LICENSES)
    await diver.call(trainingEndpoints.putLicense, { params: { id: randomUUID() }, body });
  for (const slug of ['buoyancy', 'jeju-seas'])
    await diver.call(guideEndpoints.bookmarkGuide, { params: { slug } });
  await addObservations(diver);
}
