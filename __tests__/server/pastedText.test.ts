import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { typedAddresses } from '@/helpers/rules/accountForms';
import { parseRate } from '@/helpers/rules/parseRate';
import { readTypedNumber } from '@/helpers/rules/typedNumber';
import { visibleText } from '@/types/visibleText';
import { applyTo, postJob } from '../support/hiring';
import { say } from '../support/socket';
import { useTestServer } from '../support/testServer';

const server = useTestServer();
const marked = (text: string) => `\u202a${text}\u202c`;

test('text from Word is accepted as the text that was visible', async () => {
  const posting = await postJob(server.facility, {
    title: '\ufeffOn\u001ecall\u0000 neuro\u001fradiology\vcoverage',
    descriptionText: '\uf0b7\tSub\u00adspecialty reads\v\uf0b7\tNo\u0007 call \ud83d',
    attachmentUrl: marked('https://example.org/\u200bjob'),
  });
  expect(posting).toMatchObject({
    title: 'On-call neuroradiology coverage',
    descriptionText: '•\tSubspecialty reads\n•\tNo call',
    attachmentUrl: 'https://example.org/job',
  });

  const { conversationId } = await applyTo(server.radiologist, posting);
  await say(server.radiologist, conversationId, 'Hello\u0000 from 👩‍⚕️ می\u200cروم');
  const [message] = await server.facility.all(`/conversations/${conversationId}/messages`);
  expect(message.body).toBe('Hello from 👩‍⚕️ می\u200cروم');
});

test('addresses and numbers are read past their invisible marks', async () => {
  const pasted = await server.as(` ${marked('Facility@example.com')}\u200d `);
  expect(pasted.user.id).toBe(server.facility.user.id);
  expect(
    typedAddresses.parse(`${marked('ann@example.org')}, Bo <${marked('bo@example.org')}> \u200b`),
  ).toEqual(['ann@example.org', 'bo@example.org']);
  expect(readTypedNumber(marked('7.5'))).toBe(7.5);
  expect(parseRate(marked('$3,\u00ad200'))).toEqual({ cents: 320_000 });
});

test('a stored name of invisible marks alone still opens', async () => {
  const facility = await server.newFacility();
  await server.ctx.db.execute(
    sql`update facilities set name = ${'\u200b'} where id = ${facility.user.facilityId}`,
  );
  expect((await facility.get('/me')).facility.name).toBe('\u200b');
});

test('any text becomes storable, and cleaning it again changes nothing', () => {
  const unit = fc.oneof(
    fc.constantFrom('\0', '\u001e', '\v', '\ud83d', '\ude00', '\u200b', '\ufeff', ' ', 'a'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit }), (pasted) => {
      const visible = visibleText(pasted);
      expect([visible.isWellFormed(), visible.includes('\0')]).toEqual([true, false]);
      expect(visibleText(visible)).toBe(visible);
    }),
  );
});
