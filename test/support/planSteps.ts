import { enterText, pickDate, pickTime, pressButton, pressControl, pressRow } from './userSteps';

type SetupNames = { A?: string; B?: string; child?: string };

type VisitInput = {
  parentName: string;
  firstDate: string;
  startTime: string;
  endTime: string;
  isEveryOtherWeek?: boolean;
};

/** Completes the first two setup steps, and leaves the rotation editor open. */
export async function enterFamily({ A = 'Alex', B = 'Sam', child = 'Emma' }: SetupNames = {}) {
  await enterText('Parent A', A);
  await enterText('Parent B', B);
  await pressButton('Continue');
  await enterText('Child’s name', child);
  await pressButton('Continue');
}

export async function finishSetup() {
  await pressButton('Show my calendar');
}

/** `name` is the template's title, such as `2-2-5-5`. */
export async function chooseTemplate(name: string) {
  await pressButton('More patterns');
  await pressControl('radio', new RegExp(`^${name}, `));
}

/** Each name starts a night's label: `Day 3`, or `Even weeks, Wednesday`. */
export async function toggleNights(...nightNames: string[]) {
  for (const nightName of nightNames) await pressRow(nightName);
}

/** On the Rotation screen. */
export async function addRotationVersion(appliesFrom: string, templateName: string) {
  await pressButton('Plan a change from a date');
  await pickDate('Applies from', appliesFrom);
  await chooseTemplate(templateName);
  await pressButton('Save');
}

/** On the Daytime visits screen. */
export async function addVisit(visit: VisitInput) {
  await pressButton('Add a visit');
  await pressControl('radio', visit.parentName);
  await pickDate('First visit', visit.firstDate);
  await pressControl('radio', visit.isEveryOtherWeek ? 'Every 2 weeks' : 'Weekly');
  await pickTime('From', visit.startTime);
  await pickTime('Until', visit.endTime);
  await pressButton('Save');
}
