import { countedBy } from '@/helpers/rules/cover';
import type { JobType, RateUnit } from '@/types/vocabulary';
import { endOfDayIn } from '../platform/clock';
import type { PostingRow } from './readPosting';

const employmentTypes: Record<JobType, string[]> = {
  locum: ['CONTRACTOR', 'TEMPORARY'],
  partTime: ['CONTRACTOR', 'PART_TIME'],
  perRead: ['CONTRACTOR'],
  permanent: ['FULL_TIME'],
};

/** Search engines have no unit for a read or a shift, and a converted rate would not be exact. */
const salaryUnits: Partial<Record<RateUnit, string>> = { hour: 'HOUR', salary: 'YEAR' };

/** The posting as a schema.org JobPosting. Undefined members drop out of its JSON. */
export function jobPostingData(job: PostingRow, descriptionHtml: string, url: string): object {
  const unitText = salaryUnits[job.rateUnit];
  const address = {
    '@type': 'PostalAddress',
    addressLocality: job.city ?? undefined,
    addressRegion: job.state,
    addressCountry: 'US',
  };
  return {
    '@context': 'https://schema.org',
    '@type': 'JobPosting',
    url,
    title: job.title,
    description: descriptionHtml,
    datePosted: job.publishedAt,
    validThrough: job.endOn ? endOfDayIn(job.lastOpenDay, job.timeZone) : undefined,
    jobStartDate: job.startOn,
    totalJobOpenings:
      countedBy(job) === 'whole' ? Math.max(1, job.openings - job.openingsTaken) : undefined,
    employmentType: employmentTypes[job.type],
    hiringOrganization: { '@type': 'Organization', name: job.facilityName },
    ...(job.workMode === 'remote'
      ? {
          jobLocationType: 'TELECOMMUTE',
          applicantLocationRequirements: { '@type': 'Country', name: 'USA' },
        }
      : { jobLocation: { '@type': 'Place', address } }),
    baseSalary: unitText && {
      '@type': 'MonetaryAmount',
      currency: 'USD',
      value: { '@type': 'QuantitativeValue', value: job.rateCents / 100, unitText },
    },
  };
}
