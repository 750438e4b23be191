import type { BrightnessService } from '../services/device';

export interface BrightnessModule {
  getBrightnessLevel: () => Promise<number>;
  setBrightnessLevel: (level: number) => Promise<void>;
}

const MAX_LEVEL = 1;
/** `WindowManager.LayoutParams.BRIGHTNESS_OVERRIDE_NONE`: the window follows the system level. */
const ANDROID_SYSTEM_LEVEL = -1;
/** An upper bound on how long iOS keeps reporting the previous level after a write resolves. */
const IOS_WRITE_LATENCY_MS = 1000;

function logFailure(error: unknown): void {
  console.warn('Failed to change the screen brightness', error);
}

/** Android overrides the level for the app's window only, so there is no level to save. */
export function createAndroidBrightness(nativeModule: BrightnessModule): BrightnessService {
  return {
    maximize(): void {
      nativeModule.setBrightnessLevel(MAX_LEVEL).catch(logFailure);
    },
    restore(): void {
      nativeModule.setBrightnessLevel(ANDROID_SYSTEM_LEVEL).catch(logFailure);
    },
  };
}

/** iOS changes the system level, so the user's level is saved first. Calls run in order. */
export function createIosBrightness(nativeModule: BrightnessModule): BrightnessService {
  let queue = Promise.resolve();
  let isMaximized = false;
  let savedLevel = MAX_LEVEL;
  let restoredAt = -Infinity;

  async function maximizeLevel(): Promise<void> {
    if (isMaximized) {
      return;
    }
    // A read just after a restore can still return MAX_LEVEL, which must not replace savedLevel.
    if (Date.now() - restoredAt > IOS_WRITE_LATENCY_MS) {
      savedLevel = await nativeModule.getBrightnessLevel();
    }
    await nativeModule.setBrightnessLevel(MAX_LEVEL);
    isMaximized = true;
  }

  async function restoreLevel(): Promise<void> {
    if (!isMaximized) {
      return;
    }
    await nativeModule.setBrightnessLevel(savedLevel);
    isMaximized = false;
    restoredAt = Date.now();
  }

  return {
    maximize(): void {
      queue = queue.then(maximizeLevel).catch(logFailure);
    },
    restore(): void {
      queue = queue.then(restoreLevel).catch(logFailure);
    },
  };
}
