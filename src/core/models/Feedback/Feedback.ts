export { createFeedbackRepository } from './createFeedbackRepository';
export { useSentFeedback } from './useSentFeedback';
