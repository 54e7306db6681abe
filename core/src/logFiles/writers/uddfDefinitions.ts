import type { DiveFields, Tank } from '../../dives/dive';
import { roundToDigits } from '../../text/decimal';
import { escapeText, writeElement, writeValue } from './markup';

type DefinitionKind =
  'buddy' | 'divecomputer' | 'suit' | 'variouspieces' | 'divebase' | 'site' | 'trip' | 'mix';

/** The log keeps a name whole, and UDDF requires both parts. */
function writePersonal(name: string): string {
  return `<personal><firstname>${escapeText(name)}</firstname><lastname/></personal>`;
}

/** Collects what dives link to. Each `define` method returns an id, the same for equal content. */
export class UddfDefinitions {
  private readonly idsByContent: Partial<Record<DefinitionKind, Map<string, string>>> = {};

  defineNamed(kind: DefinitionKind, name: string): string {
    return this.defineElement(kind, `<name>${escapeText(name)}</name>`);
  }

  defineBuddy(name: string): string {
    return this.defineElement('buddy', writePersonal(name));
  }

  defineSite({ placeName, lat, lng }: DiveFields): string | null {
    if (!placeName && lat === null) return null;
    const geography = writeElement(
      'geography',
      writeValue('latitude', lat),
      writeValue('longitude', lng),
    );
    return this.defineElement('site', `<name>${escapeText(placeName ?? '')}</name>${geography}`);
  }

  defineTrip(name: string): string {
    const nameElement = `<name>${escapeText(name)}</name>`;
    return this.defineElement('trip', nameElement + writeElement('trippart', nameElement));
  }

  defineMix({ o2Percent, hePercent }: Tank): string | null {
    if (o2Percent === null && hePercent === null) return null;
    const writeShare = (tag: string, percent: number | null): string =>
      writeValue(tag, percent === null ? null : roundToDigits(percent / 100, 6));
    const name = writeValue('name', `${o2Percent ?? '?'}/${hePercent ?? 0}`);
    return this.defineElement(
      'mix',
      name + writeShare('o2', o2Percent) + writeShare('he', hePercent),
    );
  }

  /** Returns the sections that precede the dives, with their children in the schema's order. */
  writeSections(diverName: string): string {
    const equipment = writeElement(
      'equipment',
      this.writeKinds('divecomputer', 'suit', 'variouspieces'),
    );
    const owner = writeElement('owner id="owner"', writePersonal(diverName), equipment);
    return [
      writeElement('diver', owner, this.writeKinds('buddy')),
      writeElement('divesite', this.writeKinds('divebase', 'site')),
      writeElement('divetrip', this.writeKinds('trip')),
      writeElement('gasdefinitions', this.writeKinds('mix')),
    ].join('\n');
  }

  private defineElement(kind: DefinitionKind, content: string): string {
    const ids = (this.idsByContent[kind] ??= new Map<string, string>());
    const id = ids.get(content) ?? `${kind}-${ids.size + 1}`;
    ids.set(content, id);
    return id;
  }

  private writeKinds(...kinds: DefinitionKind[]): string {
    return kinds
      .flatMap((kind) =>
        [...(this.idsByContent[kind] ?? [])].map(
          ([content, id]) => `\n${writeElement(`${kind} id="${id}"`, content)}`,
        ),
      )
      .join('');
  }
}
