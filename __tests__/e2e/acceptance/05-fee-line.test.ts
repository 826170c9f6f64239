import { plusDays } from '@/helpers/calendar/days';
import { button, expect, field, inspect, test } from '../../support/browser';
import { feeCases, jobAt } from '../../support/feeCases';
import { applyTo, dayFromNow, postJob } from '../../support/hiring';

const dollars = (cents) =>
  (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });

test('Acceptance check 5: at $300/hour the fee line reads $45.00 per hour before Send', async ({
  open,
  api,
}) => {
  const facility = await api('facility@example.com');
  const radiologist = await api('radiologist@example.com');
  const { id } = await applyTo(radiologist, await postJob(facility, { expectedQuantity: 120 }));
  const page = await open('facility@example.com', `/applications/${id}/offer`);
  const feeLine = page.getByTestId('fee line');

  await expect(field(page, 'Rate per hour')).toHaveValue('$300');
  await expect(feeLine).toHaveText('Platform fee 15%: $45.00 per hour');
  await inspect(page, 'send-offer');

  await test.step('it stays right above Send in the room that a keyboard leaves', async () => {
    await page.setViewportSize({ width: 360, height: 360 });
    await field(page, 'Terms').click();
    for (const part of [field(page, 'Terms'), feeLine, button(page, 'Send offer')])
      await expect(part).toBeInViewport();
    const [line, send] = [
      await feeLine.boundingBox(),
      await button(page, 'Send offer').boundingBox(),
    ];
    expect(send!.y - (line!.y + line!.height)).toBeGreaterThanOrEqual(0);
    expect(send!.y - (line!.y + line!.height)).toBeLessThan(16);
  });

  await test.step('it follows each keystroke', async () => {
    await field(page, 'Rate per hour').fill('');
    for (const [key, fee] of [
      ['3', '$0.45'],
      ['0', '$4.50'],
      ['0', '$45.00'],
    ]) {
      await page.keyboard.press(key);
      await expect(feeLine).toHaveText(`Platform fee 15%: ${fee} per hour`);
    }
  });

  await button(page, 'Send offer').click();
  await expect(page).toHaveURL(`/applications/${id}`);
  expect((await radiologist.get(`/applications/${id}`)).offer).toMatchObject({
    rateCents: 30_000,
    feeCents: 4500,
  });
});

test('every fee case shows to the cent on Send offer', async ({ open, api }) => {
  const facility = await api('facility@example.com');
  const radiologist = await api('radiologist@example.com');
  const startOn = `${plusDays(await dayFromNow(facility, 0), 40).slice(0, 8)}02`;
  const page = await open('facility@example.com');

  for (const unit of ['hour', 'read', 'shift', 'salary']) {
    const rows = feeCases.filter(({ rateUnit }) => rateUnit === unit);
    const { id } = await applyTo(radiologist, await postJob(facility, jobAt(rows[0], startOn)));
    await page.goto(`/applications/${id}/offer`);
    for (const { rateCents, quantity, feeLineCents, workCents, feeCents } of rows) {
      await page.getByRole('textbox').first().fill(dollars(rateCents));
      await expect(page.getByTestId('fee line')).toHaveText(
        unit === 'salary'
          ? `Placement fee: ${dollars(feeCents)}`
          : `Platform fee 15%: ${dollars(feeLineCents)} per ${unit}`,
      );
      if (unit === 'salary') continue;
      await page.getByRole('textbox', { name: `${unit}s` }).fill(String(quantity));
      await expect(page.getByTestId(/^sum: Work, /)).toContainText(dollars(workCents));
      await expect(page.getByTestId('sum: Platform fee')).toContainText(dollars(feeCents));
      await expect(page.getByTestId('sum: Estimated total')).toContainText(
        dollars(workCents + feeCents),
      );
      if (rateCents === 1235) {
        await expect(page.getByRole('status').filter({ hasText: '$1.85 per read' })).toContainText(
          'Exactly $1.8525. Each invoice rounds once, on the total.',
        );
      }
    }
  }
});
