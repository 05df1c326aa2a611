import type { Query } from '@tabbed/core';
import { matchesNear, replacementEdits, type Replacing, type Section } from './section';

export type SectionJob = { query: Query } & ({ near: number } | Replacing);

/** A section arrives as a start and its pieces, and then serves any number of jobs. */
export type FindJob = { start: Omit<Section, 'text'> } | { piece: string } | SectionJob;

export function findJobs() {
  let section: Section = { text: '', from: 0, last: true };
  return (job: FindJob) => {
    if ('start' in job) section = { ...job.start, text: '' };
    else if ('piece' in job) section.text += job.piece;
    else if ('near' in job) return matchesNear(section, job.query, job.near);
    else return replacementEdits(section, job.query, job);
    return null;
  };
}
