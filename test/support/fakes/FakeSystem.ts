import type { DeviceSystem, HapticFeedback } from '@/services/appServices';

export class FakeSystem implements DeviceSystem {
  appVersion = '1.0.0';
  appearance = 'system';
  languageCodes = ['en'];
  timeZone = 'Asia/Tokyo';
  readonly haptics: HapticFeedback[] = [];
  openSettingsCount = 0;
  isSplashScreenVisible = true;
  private readonly wakeLocks = new Set<symbol>();

  get isWakeLockHeld() {
    return this.wakeLocks.size > 0;
  }

  getLanguageCodes() {
    return this.languageCodes;
  }

  getTimeZone() {
    return this.timeZone;
  }

  async openSettings() {
    this.openSettingsCount += 1;
  }

  triggerHaptic(feedback: HapticFeedback) {
    this.haptics.push(feedback);
  }

  acquireWakeLock() {
    const wakeLock = Symbol('wakeLock');
    this.wakeLocks.add(wakeLock);
    return () => void this.wakeLocks.delete(wakeLock);
  }

  setAppearance(appearance: string) {
    this.appearance = appearance;
  }

  hideSplashScreen() {
    this.isSplashScreenVisible = false;
  }
}
