import type { ClickSound } from "@/schema/keyboardConfig";

const FREQUENCIES_HZ: Record<ClickSound, number> = {
  character: 1_400,
  delete: 950,
  modifier: 700,
};
const DURATION_SECONDS = 0.03;

/** Created on first use: browsers allow audio only after a user gesture. */
let context: AudioContext | undefined;

export const playClickSound = (sound: ClickSound): void => {
  context ??= new AudioContext();
  const endTime = context.currentTime + DURATION_SECONDS;
  const envelope = new GainNode(context);
  envelope.gain.setValueAtTime(0.2, context.currentTime);
  envelope.gain.exponentialRampToValueAtTime(0.001, endTime);
  const oscillator = new OscillatorNode(context, {
    type: "triangle",
    frequency: FREQUENCIES_HZ[sound],
  });
  oscillator.connect(envelope).connect(context.destination);
  oscillator.start();
  oscillator.stop(endTime);
};
