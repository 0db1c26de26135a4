import { createLocalization } from '../../../i18n/createLocalization';
import { describeCurrentStay } from './describeCurrentStay';

const context = {
  localization: createLocalization({
    language: 'en',
    regionCode: 'GB',
    firstWeekday: 1,
    uses24HourClock: true,
  }),
  names: { A: 'Alex', B: 'Sam' },
  childName: 'Emma',
  today: '2027-03-10',
};

function describeStay(fields) {
  const nextHandover = { date: '2027-03-12', time: null, toParent: 'A' };
  const stay = {
    parent: 'B',
    nightParent: 'B',
    isHandoverTimeUnknown: false,
    activeVisit: null,
    upcomingVisit: null,
    nextHandover,
  };
  return describeCurrentStay({ ...stay, ...fields }, context);
}

test.each([
  ['2027-03-11', null, 'To Alex tomorrow'],
  ['2027-03-12', '16:00', 'To Alex on Friday at 16:00 · in 2 days'],
  ['2027-03-16', null, 'To Alex on Tuesday · in 6 days'],
  ['2027-03-17', null, 'To Alex on Wed 17 Mar · in 7 days'],
  ['2028-03-17', null, 'To Alex on 17 Mar 2028 · in 373 days'],
])('a handover on %s at %s reads "%s"', (date, time, expectedText) => {
  expect(describeStay({ nextHandover: { date, time, toParent: 'A' } }).details).toEqual([
    expectedText,
  ]);
});

test('says so when there is no handover', () => {
  expect(describeStay({ nextHandover: null }).details).toEqual([
    'No handover in the next two years',
  ]);
});

test('speaks of tonight on a handover day without a time', () => {
  expect(describeStay({ isHandoverTimeUnknown: true })).toEqual({
    parent: 'B',
    title: 'Emma is with Sam tonight',
    details: ['Handover from Alex today', 'To Alex on Friday · in 2 days'],
  });
});

test('mentions a visit later today before the next handover', () => {
  const upcomingVisit = { parent: 'A', startTime: '17:30', endTime: '20:30' };
  expect(describeStay({ upcomingVisit }).details).toEqual([
    'Visit with Alex today, 17:30–20:30',
    'To Alex on Friday · in 2 days',
  ]);
});

test('names the visiting parent during a visit', () => {
  expect(
    describeStay({ activeVisit: { parent: 'A', startTime: '17:30', endTime: '20:30' } }),
  ).toEqual({
    parent: 'A',
    title: 'Emma is visiting Alex',
    details: ['Until 20:30 · with Sam tonight', 'To Alex on Friday · in 2 days'],
  });
});
