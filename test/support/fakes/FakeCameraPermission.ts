import type { CameraPermission } from '@/services/appServices';

export class FakeCameraPermission {
  status: CameraPermission = 'granted';
  /** The user's answer to the system prompt, which appears only while `undetermined`. */
  promptResult: CameraPermission = 'granted';
  promptCount = 0;

  request(): CameraPermission {
    if (this.status === 'undetermined') {
      this.promptCount += 1;
      this.status = this.promptResult;
    }
    return this.status;
  }
}
