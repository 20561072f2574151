import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['error', 'notificationError'],
])('plays the effect %s as %s', (effect, expectedFeedbackType) => {
  haptics.playEffect(effect);

  expect(trigger).toHaveBeenLastCalledWith(expectedFeedbackType);
});
