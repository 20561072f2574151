import type { Health } from './models';

export const HEALTH_QUESTIONS = ['ill', 'fatigued', 'slept'] as const;
export type HealthQuestion = (typeof HEALTH_QUESTIONS)[number];

export const UNANSWERED_HEALTH = { ill: null, fatigued: null, slept: null };

const HEALTHY_ANSWERS: Health = { ill: false, fatigued: false, slept: true };

export function listHealthConcerns(health: Health): HealthQuestion[] {
  return HEALTH_QUESTIONS.filter(
    question => health[question] !== HEALTHY_ANSWERS[question],
  );
}
