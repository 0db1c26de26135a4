import { printSharedPdf } from '../support/exportedFiles';
import { countPdfPages, listPdfFillColors } from '../support/readPdf';
import { expect, test } from '../support/test';

const TEAL = '#70CDC7';
const APRICOT = '#FCCA94';

test('3 months print as 3 pages, each with both parents’ colors', async ({ app, page }) => {
  await app.launch('typical');
  await app.pressButton('Export');
  await app.pickers.pickMonth('To', '2027-05');

  const file = await app.receiveSharedFile(() => app.pressButton('Create PDF'));
  const pdf = await printSharedPdf(page, file);

  const bothColors = expect.arrayContaining([TEAL, APRICOT]);
  expect(countPdfPages(pdf)).toBe(3);
  expect(listPdfFillColors(pdf)).toEqual([bothColors, bothColors, bothColors]);
});

for (const timezoneId of ['America/Chicago', 'Pacific/Auckland']) {
  test.describe(`with the device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the iCalendar file has the plan’s own dates and times', async ({ app, page }) => {
      await app.launch('typical');
      await app.pressButton('Export');
      await page.getByRole('radio', { name: 'Phone calendar' }).click();

      const { text } = await app.receiveSharedFile(() => app.pressButton('Create calendar file'));

      expect(text).toContain('DTSTART;VALUE=DATE:20270312\r\nDTEND;VALUE=DATE:20270319\r\n');
      expect(text).toContain('DTSTART:20270312T160000\r\n');
    });
  });
}
