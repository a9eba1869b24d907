interface Cue {
  title: string;
  instruction: string;
  /** Estimated time for one repetition. */
  durationSec: number;
  /** Repetitions of each cue in a session at this cue's level. */
  repetitionCount: number;
}

const CUES: readonly Cue[] = [
  {
    title: 'Pick up your keys',
    instruction:
      'Hold them for a moment, put them down, and carry on as usual. If that’s too much, just touch them, or only reach toward them.',
    durationSec: 5,
    repetitionCount: 10,
  },
  {
    title: 'Put on your shoes',
    instruction:
      'Wear them for a moment, take them off, and go back to what you were doing.',
    durationSec: 20,
    repetitionCount: 6,
  },
  {
    title: 'Touch the door handle',
    instruction:
      'Walk to the door, rest your hand on the handle, and walk away again.',
    durationSec: 10,
    repetitionCount: 5,
  },
  {
    title: 'Open the door',
    instruction: 'Open it, stay inside, close it, and walk away again.',
    durationSec: 10,
    repetitionCount: 4,
  },
  {
    title: 'Step out and back',
    instruction:
      'Leave the door open, take one step out, and come straight back in.',
    durationSec: 10,
    repetitionCount: 3,
  },
  {
    title: 'Close the door behind you',
    instruction:
      'Step out, close the door, and come straight back in without a fuss.',
    durationSec: 15,
    repetitionCount: 3,
  },
];

/** Returns the cue that pre-departure `level` introduces. */
export function getCue(level: number): Cue {
  const cue = CUES[level - 1];
  if (!cue) {
    throw new RangeError(
      `level must be between 1 and ${CUES.length}, received ${level}`,
    );
  }
  return cue;
}
