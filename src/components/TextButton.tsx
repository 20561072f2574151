import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** An inline action beside other content, such as "See all". */
export function TextButton({
  label,
  onPress,
  isDisabled = false,
}: Props): ReactElement {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text
        variant="secondaryStrong"
        color={isDisabled ? 'textSecondary' : 'accent'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
