import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { completeSetup } from '../../dev/completeSetup';
import { App } from '../../src/app/App';
import type { Ports, Services } from '../../src/services/Services';
import { forbidRequestsWithoutResearch } from './forbidRequestsWithoutResearch';

// A screen's modules are transformed when it first opens, which takes seconds with a cold cache.
configure({ asyncUtilTimeout: 20_000 });

type PrepareServices = (services: Services) => Promise<void>;

/** Launches the whole app with whatever ports have stored: a fresh install, or a relaunch. */
export async function launchApp(
  ports: Ports,
  prepareServices?: PrepareServices,
): Promise<Services> {
  const openedServices: Services[] = [];
  const onServicesOpen = async (services: Services) => {
    forbidRequestsWithoutResearch(services);
    await prepareServices?.(services);
    openedServices.push(services);
  };
  render(<App ports={ports} onServicesOpen={onServicesOpen} />);
  await screen.findAllByRole('heading');
  const [services] = openedServices;
  if (!services) throw new Error('The app showed its launch error screen');
  return services;
}

/** Launches the whole app on the home tabs, in English, with an entitlement and the model. */
export function renderApp(ports: Ports, prepareServices?: PrepareServices): Promise<Services> {
  return launchApp(ports, async services => {
    await completeSetup(services);
    await prepareServices?.(services);
  });
}

/** Waits until the control is shown and enabled, then presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  // The handler's promise is not awaited: it may be waiting for a dialog's answer.
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}
