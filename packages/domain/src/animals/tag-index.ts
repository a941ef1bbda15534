import type { AnimalFields } from '../model/animal';
import { MapOf } from '../values/map-of';
import { animalName, type Tags } from './tags';

/** Finds animals by either tag. An EID is for life, and a VID is free again once its wearer has gone. */
export class TagIndex<Entry extends { animal: AnimalFields }> {
  private readonly worn = new MapOf<string, Entry[]>(() => []);
  private readonly former = new MapOf<string, Entry[]>(() => []);

  constructor(entries: readonly Entry[]) {
    for (const entry of entries) this.add(entry);
  }

  /** Call it again for an animal that has been given another tag. */
  add(entry: Entry): void {
    const { eid, vid, vidColour, formerEids, formerVids } = entry.animal;
    const note = (index: MapOf<string, Entry[]>, tag: string): void => {
      const entries = index.at(tag.toLowerCase());
      if (!entries.includes(entry)) entries.push(entry);
    };
    if (eid) note(this.worn, eid);
    if (vid) note(this.worn, vid);
    if (vid && vidColour) note(this.worn, animalName(entry.animal));
    for (const tags of [formerEids, formerVids])
      for (const tag of tags ?? []) note(this.former, tag);
  }

  match({ eid, vid, vidColour }: Tags, isHere: (entry: Entry) => boolean): Entry[] {
    const [byEid] = this.find(eid, () => true);
    if (byEid) return [byEid];
    const wearers = this.find(vid, (entry) => isHere(entry) && !(eid && entry.animal.eid));
    if (!vidColour) return wearers;
    const inColour = wearers.filter(({ animal }) => animal.vidColour === vidColour);
    return inColour.length > 0 ? inColour : wearers.filter(({ animal }) => !animal.vidColour);
  }

  private find(tag: string | undefined, suits: (entry: Entry) => boolean): Entry[] {
    const [worn = [], former = []] = [this.worn, this.former].map(({ made }) =>
      made.get(tag?.toLowerCase() ?? '')?.filter(suits),
    );
    return worn.length > 0 ? worn : former;
  }
}
