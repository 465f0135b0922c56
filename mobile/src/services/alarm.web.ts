const BEEP_STARTS = [0, 0.3, 0.6];
const BEEP_SECONDS = 0.18;

let audio: AudioContext | undefined;

/** Call during a tap: a browser lets a page make sound only from then on. */
export function armAlarm(): void {
  audio ??= new AudioContext();
  void audio.resume();
}

/** Safari cannot vibrate, so the page beeps too. */
export function soundAlarm(): void {
  if ('vibrate' in navigator) navigator.vibrate([500, 250, 500]);
  audio ??= new AudioContext();
  for (const offset of BEEP_STARTS) {
    const beep = new OscillatorNode(audio, { frequency: 880 });
    beep.connect(audio.destination);
    beep.start(audio.currentTime + offset);
    beep.stop(audio.currentTime + offset + BEEP_SECONDS);
  }
}
