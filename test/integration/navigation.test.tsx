import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createTestPorts, type TestPorts } from '../support/createTestPorts';
import { fillField, openTab, pressButton, renderApp } from '../support/renderApp';

const PHONE_SIZE = { width: 390, height: 844 };
const TABLET_SIZE = { width: 1024, height: 768 };

let ports: TestPorts;

function setWindowSize(size: typeof PHONE_SIZE) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

async function openSettings(size: typeof PHONE_SIZE) {
  ports = createTestPorts();
  setWindowSize(size);
  await renderApp(ports);
  await openTab('Settings');
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

async function openScreen(title: string) {
  await pressButton(new RegExp(`^${title}`));
  await findHeading(title);
}

async function openEditedForm() {
  await openScreen('Sender details');
  await fillField(/^Phone/, '044');
}

/** PanResponder derives its gesture state from touchHistory. */
function createTouchEvent(currentPageX: number, timeMs: number) {
  const touch = {
    touchActive: true,
    currentTimeStamp: timeMs,
    currentPageX,
    currentPageY: 300,
    previousPageX: 0,
    previousPageY: 300,
  };
  return {
    nativeEvent: { touches: [touch] },
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: timeMs,
      touchBank: [touch],
    },
  };
}

async function swipeFromEdge(distance: number) {
  const edge = screen.getByTestId('swipe-edge');
  fireEvent(edge, 'responderGrant', createTouchEvent(0, 1));
  fireEvent(edge, 'responderMove', createTouchEvent(distance, 1000));
  await act(async () => fireEvent(edge, 'responderRelease', createTouchEvent(distance, 1000)));
}

describe.each([
  ['the header button', () => pressButton('Back')],
  ["Android's Back", () => act(async () => ports.uiPrimitives.pressBack())],
  ['the iOS edge swipe', () => swipeFromEdge(200)],
])('%s', (_name, goBack) => {
  test('closes only the topmost screen', async () => {
    await openSettings(PHONE_SIZE);
    await openScreen('Delete all data');
    await pressButton('Export a copy first');
    await findHeading('Export all data');
    await goBack();
    expect(await findHeading('Delete all data')).toBeVisible();
  });

  test('keeps the screen if its leave guard declines', async () => {
    await openSettings(PHONE_SIZE);
    await openEditedForm();
    await goBack();
    await pressButton('Cancel');
    expect(await screen.findByDisplayValue('044')).toBeVisible();
  });

  test('closes the screen if its leave guard accepts', async () => {
    await openSettings(PHONE_SIZE);
    await openEditedForm();
    await goBack();
    await pressButton('Discard changes');
    expect(await findHeading('Settings')).toBeVisible();
  });
});

describe('on a phone', () => {
  test('a short, slow swipe does not try to close the screen', async () => {
    await openSettings(PHONE_SIZE);
    await openEditedForm();
    await swipeFromEdge(40);
    expect(screen.queryAllByText('Leave without saving?')).toHaveLength(0);
  });

  test('an open screen hides the tabs from screen readers', async () => {
    await openSettings(PHONE_SIZE);
    await openScreen('Disclaimer');
    expect(screen.queryAllByRole('tab')).toHaveLength(0);
  });
});

describe('on a tablet', () => {
  beforeEach(() => openSettings(TABLET_SIZE));

  test('a hint fills the detail pane while no screen is open', async () => {
    await findHeading('Settings');
    expect(screen.getByText('Choose something from the list.')).toBeVisible();
  });

  test('an open screen stands beside the tabs', async () => {
    await openScreen('Disclaimer');
    expect(screen.getAllByRole('tab')).toHaveLength(5);
  });

  test('a tap in the list replaces the open screen', async () => {
    await openScreen('Disclaimer');
    const heading = await findHeading('Disclaimer');
    await openScreen('Privacy statement');
    await waitFor(() => expect(heading).not.toBeOnTheScreen());
  });

  test('a tap in the list asks the leave guard of the open screen', async () => {
    await openEditedForm();
    await pressButton('Disclaimer');
    await pressButton('Cancel');
    expect(await screen.findByDisplayValue('044')).toBeVisible();
  });

  test('narrowing the window keeps the input of the open screen', async () => {
    await openEditedForm();
    setWindowSize(PHONE_SIZE);
    expect(await screen.findByDisplayValue('044')).toBeVisible();
  });
});
