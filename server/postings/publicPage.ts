import { and, eq } from 'drizzle-orm';
import escape from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { addressOf } from '@/helpers/format/address';
import { sharedAddressOf } from '@/helpers/format/jobLink';
import { subspecialtyLabels, typeLabels } from '@/helpers/format/labels';
import { advertisedPay } from '@/helpers/rules/openDays';
import { formatPlace, joinFacts } from '@/helpers/wording/job';
import { jobFacts, payFacts } from '@/helpers/wording/jobFacts';
import { formatExtras, formatMainRates, formatPay } from '@/helpers/wording/pay';
import { publicJobAddress } from '@/types/addresses';
import { byId } from '@/types/contract';
import { facilities } from '../accounts/tables';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { noIndex, plainPage, sendPage } from '../platform/http/plainPage';
import { jobPostingData } from './jobPostingData';
import { hasEnded } from './postingLife';
import { postingColumns, withItsFacility, withOpenDays, type PostingRow } from './readPosting';
import { postings } from './tables';

const gonePage = plainPage(
  'This job is not open',
  noIndex,
  `<h1>This job is not open</h1><p class="muted">It may have been filled or closed.</p>
<a class="button" href="${addressOf('Feed')}">See open jobs</a>`,
);

/** The page and its structured data share this, so that each shows all that the other does. */
function descriptionHtml(ctx: Context, job: PostingRow): string {
  const today = todayIn(ctx.clock, job.timeZone);
  const pay = payFacts(advertisedPay(job, today));
  const facts = jobFacts(job, today).map(
    ({ text, detail }) =>
      `<li>${escape(text)}${detail && `<br><small>${escape(detail)}</small>`}</li>`,
  );
  const paragraphs = job.descriptionText
    .split(/\n\s*\n/)
    .filter(Boolean)
    .map((paragraph) => `<p>${escape(paragraph).replaceAll('\n', '<br>')}</p>`);
  const rates = [
    ...formatMainRates(job).map((rate) => `<strong>${escape(rate)}</strong>`),
    ...formatExtras(job).map((rate) => `<b>${escape(rate)}</b>`),
  ];
  return `<p class="pay">${rates.join('<br>')}<br>
${escape(pay.text)}<br><small>${escape(pay.detail)}</small></p>
<ul>${facts.join('')}</ul>${paragraphs.join('')}`;
}

function jobPage(ctx: Context, job: PostingRow): string {
  const url = ctx.settings.publicUrl + sharedAddressOf(job);
  const description = descriptionHtml(ctx, job);
  const title = joinFacts(job.title, formatPay(job));
  const byline = joinFacts(
    job.facilityName,
    formatPlace(job),
    typeLabels[job.type],
    job.subspecialties.map((one) => subspecialtyLabels[one]).join(', '),
  );
  // Inside a script element, only a "<" can end it or start a comment.
  const data = JSON.stringify(jobPostingData(job, description, url)).replaceAll('<', '\\u003c');
  const link =
    job.attachmentUrl &&
    `<p><a rel="nofollow ugc noreferrer" href="${escape(job.attachmentUrl)}">Full job description</a></p>`;
  return plainPage(
    title,
    `<link rel="canonical" href="${escape(url)}"><meta property="og:title" content="${escape(title)}">
<meta name="description" property="og:description" content="${escape(byline)}">
<script type="application/ld+json">${data}</script>`,
    `<h1>${escape(job.title)}</h1><p class="muted">${escape(byline)}</p>${description}${link ?? ''}
<a class="button" href="${addressOf('Job', { id: job.id })}">Apply</a>`,
  );
}

async function findPublicJob(ctx: Context, id: string): Promise<PostingRow | undefined> {
  const [job] = await ctx.db
    .select(postingColumns)
    .from(postings)
    .innerJoin(facilities, withItsFacility)
    .where(and(eq(postings.id, id), eq(postings.status, 'open'), eq(postings.isPublic, true)));
  return job && !hasEnded(ctx, job) ? withOpenDays(ctx, job) : undefined;
}

export function mountPublicPage(app: FastifyInstance, ctx: Context): void {
  app.get(publicJobAddress, async (request, reply) => {
    const id = byId.safeParse(request.params).data?.id;
    const job = id && (await findPublicJob(ctx, id));
    return job ? sendPage(reply, 200, jobPage(ctx, job)) : sendPage(reply, 404, gonePage);
  });
}
