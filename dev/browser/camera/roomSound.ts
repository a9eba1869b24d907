const NOISE_AMPLITUDE = 0.004;
const BARK = {
  intervalMs: 500,
  lengthSec: 0.16,
  fadeSec: 0.02,
  amplitude: 0.3,
  pitchCurveHz: [420, 495, 525, 495, 420],
  /** Starts with the DC offset. */
  harmonics: [0, 0.7, 1, 0.5, 0.2],
};

export interface RoomSound {
  tracks: MediaStreamTrack[];
  stopSound(): void;
}

/** A live microphone is never digitally silent. */
function playNoise(context: AudioContext, destination: AudioNode): void {
  const { sampleRate } = context;
  const buffer = new AudioBuffer({ length: sampleRate, sampleRate });
  const samples = Float32Array.from(
    { length: sampleRate },
    () => (Math.random() * 2 - 1) * NOISE_AMPLITUDE,
  );
  buffer.copyToChannel(samples, 0);
  const source = new AudioBufferSourceNode(context, { buffer, loop: true });
  source.connect(destination);
  source.start();
}

function playBark(context: AudioContext, destination: AudioNode): void {
  const { lengthSec, fadeSec, amplitude, pitchCurveHz, harmonics } = BARK;
  const startSec = context.currentTime;
  const endSec = startSec + lengthSec;
  const oscillator = new OscillatorNode(context, {
    periodicWave: new PeriodicWave(context, { imag: harmonics }),
  });
  oscillator.frequency.setValueCurveAtTime(pitchCurveHz, startSec, lengthSec);
  const envelope = new GainNode(context, { gain: 0 });
  envelope.gain
    .setValueAtTime(0, startSec)
    .linearRampToValueAtTime(amplitude, startSec + fadeSec)
    .setValueAtTime(amplitude, endSec - fadeSec)
    .linearRampToValueAtTime(0, endSec);
  oscillator.connect(envelope).connect(destination);
  oscillator.start(startSec);
  oscillator.stop(endSec);
}

/** Synthesizes what a microphone would pick up. Nothing reaches the speakers. */
export function startRoomSound(isBarking: () => boolean): RoomSound {
  const context = new AudioContext();
  const destination = context.createMediaStreamDestination();
  playNoise(context, destination);
  const timer = setInterval(() => {
    if (isBarking()) {
      playBark(context, destination);
    }
  }, BARK.intervalMs);
  return {
    tracks: destination.stream.getAudioTracks(),
    stopSound() {
      clearInterval(timer);
      context.close();
    },
  };
}
