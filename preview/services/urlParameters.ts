import type { Fault } from './faults';

/** The window with the address bar. The app may run in a frame inside it. */
const { location, history } = window.top ?? window;

export function getUrlParameter(name: string): string | null {
  return new URLSearchParams(location.search).get(name);
}

/** Returns null when the URL lacks the parameter, and throws on a value outside `choices`. */
export function getUrlChoice<Choice extends string>(
  name: string,
  choices: Choice[],
): Choice | null {
  const value = getUrlParameter(name);
  if (value === null) return null;
  const choice = choices.find((candidate) => candidate === value);
  if (!choice)
    throw new Error(`URL parameter ${name}=${value} is not one of ${choices.join(', ')}`);
  return choice;
}

/** Changes the URL without a reload. A null value removes the parameter. */
export function setUrlParameters(parameters: Record<string, string | null>): void {
  const url = new URL(location.href);
  for (const [name, value] of Object.entries(parameters)) {
    if (value === null) url.searchParams.delete(name);
    else url.searchParams.set(name, value);
  }
  history.replaceState(history.state, '', url);
}

export function hasUrlFault(fault: Fault): boolean {
  return getUrlParameter('faults')?.split(',').includes(fault) ?? false;
}
