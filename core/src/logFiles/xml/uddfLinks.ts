import { findElements, getAttribute, type XmlElement } from './xmlElement';

/** Resolves UDDF's untyped links. Exporters reuse an id, such as "1", for different elements. */
export class UddfLinks {
  private readonly elementsById = new Map<string, XmlElement[]>();
  private readonly tripsByDiveId = new Map<string | undefined, XmlElement>();

  constructor(root: XmlElement) {
    for (const section of root.children) {
      if (section.name !== 'profiledata') this.indexElement(section);
    }
    for (const trip of findElements(root, 'divetrip', 'trip')) {
      for (const link of findElements(trip, 'trippart', 'relateddives', 'link')) {
        const diveId = getAttribute(link, 'ref');
        if (diveId) this.tripsByDiveId.set(diveId, trip);
      }
    }
  }

  /** Returns the targets of `links`. A link can be empty or point at nothing. */
  resolveLinks(links: XmlElement[]): XmlElement[] {
    return links.flatMap((link) => this.elementsById.get(getAttribute(link, 'ref') ?? '') ?? []);
  }

  findTrip(dive: XmlElement): XmlElement | undefined {
    const memberships = findElements(dive, 'informationbeforedive', 'tripmembership');
    return (
      this.resolveLinks(memberships).find(({ name }) => name === 'trip') ??
      this.tripsByDiveId.get(getAttribute(dive, 'id'))
    );
  }

  private indexElement(element: XmlElement): void {
    const id = getAttribute(element, 'id');
    if (id) {
      const elements = this.elementsById.get(id) ?? [];
      if (!elements.some(({ name }) => name === element.name)) elements.push(element);
      this.elementsById.set(id, elements);
    }
    for (const child of element.children) this.indexElement(child);
  }
}
