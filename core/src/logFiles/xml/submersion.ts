// Submersion's UDDF keeps much of a dive in elements of its own, and rates from 1 to 5.
import { roundToDigits } from '../../text/decimal';
import type { StatedValues } from '../importedDive';
import { findCurrent, findDiveType } from '../values/keywords';
import { parseNumber } from '../values/measurement';
import { splitList } from '../values/text';
import type { ValueReader } from '../values/valueReader';
import type { UddfLinks } from './uddfLinks';
import { createElement, findElements, findText, type XmlElement } from './xmlElement';

function listNames(elements: XmlElement[]): string[] {
  return elements.flatMap((element) => findText(element, 'name') ?? []);
}

/** Returns `values`, read from the standard elements of `facts`, with Submersion's applied. */
export function applySubmersionValues(
  values: StatedValues,
  facts: XmlElement,
  links: UddfLinks,
  readValue: ValueReader,
): StatedValues {
  const listTexts = (...path: string[]): string[] =>
    findElements(facts, ...path).map(({ text }) => text.trim());
  const resolveIds = (ids: string[]): XmlElement[] =>
    links.resolveLinks(ids.map((ref) => createElement('link', { ref })));
  const targets = links.resolveLinks(findElements(facts, 'link'));
  const findTargetName = (elementName: string): string | undefined =>
    listNames(targets.filter(({ name }) => name === elementName))[0];

  const equipment = resolveIds(listTexts('equipmentused', 'equipmentref'));
  const suit = equipment.find((item) => /^(wet|dry)suit$/.test(findText(item, 'type') ?? ''));
  const weightKg = listTexts('weights', 'weight', 'amount').reduce(
    (sum, text) => sum + (readValue('weight', text, parseNumber) ?? 0),
    0,
  );
  return {
    ...values,
    // Its diveduration is the bottom time.
    durationSec:
      readValue('duration', findText(facts, 'runtime'), parseNumber) ?? values.durationSec,
    rating: readValue('rating', findText(facts, 'rating', 'ratingvalue'), parseNumber),
    current: readValue('current', findText(facts, 'currentstrength'), findCurrent),
    diveType: [...listTexts('divetype'), ...listTexts('entrytype')].map(findDiveType).find(Boolean),
    weightKg:
      roundToDigits(weightKg, 5) ||
      (readValue('weight', findText(facts, 'weightused', 'amount'), parseNumber) ??
        values.weightKg),
    buddyNames: [...(values.buddyNames ?? []), ...splitList(findText(facts, 'divemaster'))],
    suit: findText(suit, 'name') ?? values.suit,
    equipment: [
      ...(values.equipment ?? []),
      ...listNames(equipment.filter((item) => item !== suit)),
    ],
    tags: listNames(resolveIds(listTexts('tags', 'tagref'))),
    tripName: findTargetName('divetrip') ?? values.tripName,
    resortName: findTargetName('center') ?? values.resortName,
  };
}
