import { listHealthConcerns } from './health';

it.each([
  [{ ill: false, fatigued: false, slept: true }, []],
  [{ ill: false, fatigued: false, slept: false }, ['slept']],
  [{ ill: true, fatigued: true, slept: true }, ['ill', 'fatigued']],
])('lists the concerns of %j as %j', (health, expectedConcerns) => {
  expect(listHealthConcerns(health)).toEqual(expectedConcerns);
});
