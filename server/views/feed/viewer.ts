import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { licensingOf, type Licence, type Licensing } from '@/helpers/rules/licences';
import type { ApplicationStatus } from '@/types/applications';
import type { Subspecialty } from '@/types/vocabulary';
import { radiologists, users } from '../../accounts/tables';
import { applications } from '../../applications/tables';
import type { Radiologist } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { savedJobs } from '../../postings/savedJobTables';
import { postings } from '../../postings/tables';
import { approvedLicencesOf } from '../../verification/approvedLicences';

export interface Viewer extends Licensing {
  subspecialties: Subspecialty[];
}

export function viewerStatement(userId: SQLWrapper): SQL {
  return sql`
    select json_build_array(${radiologists.subspecialties}, ${approvedLicencesOf(radiologists.userId)})
    from ${radiologists} where ${radiologists.userId} = ${userId}`;
}

/** The option for routes that call `viewerOf`. */
export const withViewer = { alongside: sql`(${viewerStatement(users.id)})` };

export function viewerOf(ctx: Context, { alongside }: Radiologist): Viewer {
  const [subspecialties, licences] = alongside as [Subspecialty[], Licence[]];
  return { subspecialties, ...licensingOf(licences, ctx.clock.now()) };
}

/** What the radiologist has done about a posting. Select these from postings. */
export function standingColumns(userId: SQLWrapper | string): {
  applicationId: SQL<string | null>;
  applicationStatus: SQL<ApplicationStatus | null>;
  isSaved: SQL<boolean>;
} {
  const ofApplication = (column: Column): SQL => sql`(
    select ${column} from ${applications}
    where ${applications.radiologistId} = ${userId} and ${applications.postingId} = ${postings.id}
      and ${applications.status} <> 'withdrawn')`;
  const saving = sql`
    select from ${savedJobs}
    where ${savedJobs.radiologistId} = ${userId} and ${savedJobs.postingId} = ${postings.id}`;
  return {
    applicationId: sql`${ofApplication(applications.id)}`,
    applicationStatus: sql`${ofApplication(applications.status)}`,
    isSaved: sql`exists (${saving})`,
  };
}
