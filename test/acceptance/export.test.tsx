import { createPdf, openExport } from '../support/exportSteps';
import { getDayColor, getPrintedText, listPageHeadings } from '../support/readPdfHtml';
import { renderApp } from '../support/renderApp';
import { chooseColor, openSetting, openTab, pickMonth, pressButton } from '../support/userSteps';

const TEAL = '#70CDC7';
const APRICOT = '#FCCA94';
const LAVENDER = '#CCB9F1';

test('check 11: exporting 3 months shares a PDF with 3 colored month grids and legends', async () => {
  const app = await renderApp({ scenario: 'minimal' });
  await openExport();
  await pickMonth('To', '2027-05');

  const { fileName, html } = await createPdf(app);

  expect(fileName).toBe('Parenting calendar Emma 2027-03 - 2027-05.pdf');
  expect(listPageHeadings(html)).toEqual(['March 2027', 'April 2027', 'May 2027']);
  expect(['2027-03-01', '2027-04-19', '2027-05-10'].map((date) => getDayColor(html, date))).toEqual(
    [TEAL, APRICOT, TEAL],
  );
  expect(getPrintedText(html).match(/Alex \d+ nights Sam \d+ nights/g)).toEqual([
    'Alex 17 nights Sam 14 nights',
    'Alex 16 nights Sam 14 nights',
    'Alex 16 nights Sam 15 nights',
  ]);
});

test('check 10: the next PDF uses a parent’s new color', async () => {
  const app = await renderApp({ scenario: 'minimal' });
  await openSetting('Parents');
  await chooseColor('Alex', 'Lavender');
  await pressButton('Save');
  await openTab('Calendar');
  await openExport();

  const { html } = await createPdf(app);

  expect(getDayColor(html, '2027-03-01')).toBe(LAVENDER);
});
