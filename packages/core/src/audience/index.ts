export { hasStartedSession, selectTodayGuideId } from './guideSelection';
export * from './neighborNote';
export { findNoteRedFlags } from './reportedRedFlags';
export * from './runnerAdvice';
export * from './vetSummary/buildVetSummary';
export * from './vetSummary/formatVetSummary';
export type { VetSummaryEntry, VetSummarySection } from './vetSummary/types';
