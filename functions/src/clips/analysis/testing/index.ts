export * from './clipDirectory';
export * from './generateClip';
export * from './synthesizeAudio';
