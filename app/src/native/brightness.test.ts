import { type BrightnessModule, createAndroidBrightness, createIosBrightness } from './brightness';

/** Like the native module, it resolves a write before the level changes. */
function createFakeScreen(initialLevel: number): BrightnessModule {
  let level = initialLevel;
  return {
    getBrightnessLevel: () => Promise.resolve(level),
    setBrightnessLevel: nextLevel => {
      setTimeout(() => {
        level = nextLevel;
      }, 50);
      return Promise.resolve();
    },
  };
}

async function flushWrites(): Promise<void> {
  await jest.advanceTimersByTimeAsync(5000);
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('createIosBrightness', () => {
  it('sets the maximum level', async () => {
    const screen = createFakeScreen(0.4);

    createIosBrightness(screen).maximize();
    await flushWrites();

    expect(await screen.getBrightnessLevel()).toBe(1);
  });

  it('restores the original level after a repeated maximize', async () => {
    const screen = createFakeScreen(0.4);
    const brightness = createIosBrightness(screen);
    brightness.maximize();
    await flushWrites();

    brightness.maximize();
    brightness.restore();
    await flushWrites();

    expect(await screen.getBrightnessLevel()).toBe(0.4);
  });

  it('restores the original level when calls alternate faster than writes apply', async () => {
    const screen = createFakeScreen(0.4);
    const brightness = createIosBrightness(screen);
    brightness.maximize();
    await flushWrites();

    brightness.restore();
    brightness.maximize();
    brightness.restore();
    await flushWrites();

    expect(await screen.getBrightnessLevel()).toBe(0.4);
  });

  it('ends at the maximum level when the last alternating call is maximize', async () => {
    const screen = createFakeScreen(0.4);
    const brightness = createIosBrightness(screen);

    brightness.maximize();
    brightness.restore();
    brightness.maximize();
    await flushWrites();

    expect(await screen.getBrightnessLevel()).toBe(1);
  });

  it('restores a level that the user set after the previous restore', async () => {
    const screen = createFakeScreen(0.4);
    const brightness = createIosBrightness(screen);
    brightness.maximize();
    brightness.restore();
    await flushWrites();
    await screen.setBrightnessLevel(0.7);
    await flushWrites();

    brightness.maximize();
    brightness.restore();
    await flushWrites();

    expect(await screen.getBrightnessLevel()).toBe(0.7);
  });

  it('ignores a restore without a maximize', async () => {
    const screen = createFakeScreen(0.4);

    createIosBrightness(screen).restore();
    await flushWrites();

    expect(await screen.getBrightnessLevel()).toBe(0.4);
  });

  it('runs later calls after a native call rejects', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    const screen = createFakeScreen(0.4);
    jest.spyOn(screen, 'getBrightnessLevel').mockRejectedValueOnce(new Error('Read failed'));
    const brightness = createIosBrightness(screen);

    brightness.maximize();
    brightness.maximize();
    await flushWrites();
    warnSpy.mockRestore();

    expect(await screen.getBrightnessLevel()).toBe(1);
  });
});

describe('createAndroidBrightness', () => {
  it('sets the window override on maximize and clears it on restore', () => {
    const screen = createFakeScreen(-1);
    const setLevelSpy = jest.spyOn(screen, 'setBrightnessLevel');
    const brightness = createAndroidBrightness(screen);

    brightness.maximize();
    brightness.restore();

    expect(setLevelSpy.mock.calls).toEqual([[1], [-1]]);
  });
});
