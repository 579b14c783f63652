import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { TAP_GUARD_MS } from '../src/components/atoms/TapGuard';
import { questionBank } from '../src/content';
import { closeLogChunks, EMPTY_ARCHIVE } from '../src/domain/progress/archive';
import { Repository } from '../src/persistence/repository';
import { buildProgress, buildSettings, NOW } from './builders';
import { createFakeServices } from './fakes/createFakeServices';

/** Advances the fake clock, running the timers and promises that fall due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending work finish, and then the double-tap guard of whatever it has shown. */
export async function waitUntilIdle() {
  await advanceTime(0);
  await advanceTime(TAP_GUARD_MS);
}

async function launchApp(services) {
  render(<App services={services} />);
  await waitUntilIdle();
  return services;
}

/**
 * Launches the whole app on fake services and fake timers, and returns the services. Passing
 * `progress`, `archive` or `settings` stores them first; otherwise it is a fresh install. Any other
 * option replaces a service.
 */
export async function renderApp({
  now = NOW,
  progress = undefined,
  archive = undefined,
  settings = undefined,
  ...serviceOverrides
} = {}) {
  jest.useFakeTimers({ now });
  const services = createFakeServices(serviceOverrides);
  if (progress ?? archive ?? settings) {
    await new Repository(services, questionBank).save({
      ...closeLogChunks({
        progress: progress ?? buildProgress(),
        archive: { ...EMPTY_ARCHIVE, ...archive },
      }),
      settings: buildSettings(settings),
    });
  }
  return launchApp(services);
}

/** Kills the app and launches it again at `now` on the same storage. */
export async function relaunchApp(services, now = Date.now()) {
  screen.unmount();
  jest.setSystemTime(now);
  await launchApp(services);
}

/** Keeps the app in the background, where no timer runs, and resumes it at `now`. */
export async function resumeApp(services, now = Date.now()) {
  await act(async () => services.lifecycle.emit('background'));
  jest.setSystemTime(now);
  await act(async () => services.lifecycle.emit('foreground'));
  await waitUntilIdle();
}

export async function pressElement(element) {
  fireEvent.press(element);
  await waitUntilIdle();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function pressButton(name: string | RegExp) {
  return pressElement(getButton(name));
}

/** Tests run as iOS, where a tab is a button. The tab bar comes after any link of the same name. */
export function getTab(name: string) {
  return screen.getAllByRole('button', { name }).at(-1);
}

export function openTab(name: string) {
  return pressElement(getTab(name));
}

/** What the next launch would load: `progress` and `settings`. */
export function readSavedData(services) {
  return new Repository(services, questionBank).load();
}

/** The `operation` of each queued error report. */
export function readReportedOperations({ storage }) {
  return JSON.parse(storage.values.get('errorReports')).map(report => report.operation);
}
