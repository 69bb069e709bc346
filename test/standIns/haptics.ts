import type { Haptics } from "@/services/haptics";

export class HapticsRecorder implements Haptics {
  impactCount = 0;
  onImpact?: () => void;

  playImpact(): void {
    this.impactCount += 1;
    this.onImpact?.();
  }
}
