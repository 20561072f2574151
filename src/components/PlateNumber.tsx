import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { preventHyphenBreaks } from '../domain/text';
import { FIXED_COLORS } from '../theme/colors';
import { Text } from './Text';

/** The largest scale at which an ordinary plate fits a list row on one line. */
const PLATE_FONT_SCALE = 1.7;
const MAX_STANDARD_PLATE_LENGTH = 16;

interface Props {
  plateNumber: string;
}

/** Drawn as a Japanese private-use plate: green characters on white. */
export function PlateNumber({ plateNumber }: Props): ReactElement {
  const canWrap = plateNumber.length > MAX_STANDARD_PLATE_LENGTH;
  return (
    <View style={styles.plate}>
      <View style={styles.border}>
        <Text
          variant="secondaryStrong"
          maxFontSizeMultiplier={PLATE_FONT_SCALE}
          style={styles.text}
        >
          {canWrap ? preventHyphenBreaks(plateNumber) : plateNumber}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexShrink: 1,
    padding: 1.5,
    borderRadius: 8,
    backgroundColor: FIXED_COLORS.white,
  },
  border: {
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: 6.5,
    borderColor: FIXED_COLORS.plateNumber,
  },
  text: { color: FIXED_COLORS.plateNumber },
});
