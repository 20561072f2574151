import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefAttributes,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  type TextInputProps,
  useWindowDimensions,
  View,
} from 'react-native';

import { useFontFamily } from '../theme/fontFamily';
import { RADII, SIZES, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import {
  getMaxFontScale,
  type TextVariant,
  TYPOGRAPHY,
} from '../theme/typography';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { useScrollContent } from './ScrollContentContext';
import { Text } from './Text';

/** The library forwards its ref to a TextInput, but declares gesture-handler's wrapper type. */
const SheetTextInput = BottomSheetTextInput as ComponentType<
  TextInputProps & RefAttributes<TextInput>
>;

export interface TextFieldProps extends Omit<
  TextInputProps,
  'onBlur' | 'onFocus'
> {
  label: string;
  ref?: Ref<TextInput>;
  isLabelHidden?: boolean;
  icon?: IconName;
  unit?: string;
  textVariant?: TextVariant;
  error?: string;
  /** Shows a valid value in the danger color. */
  hasDangerColor?: boolean;
  /** A sheet moves above the keyboard only for its own input component. */
  isInSheet?: boolean;
  onBlur?: () => void;
  /** Shown below the input, and kept above the keyboard with it. */
  children?: ReactNode;
}

/**
 * Returns `text` as it was when `styleKey` last changed. Fabric resets an uncontrolled input to its
 * `defaultValue` when a text attribute changes, and a `defaultValue` that followed each keystroke
 * would interrupt Japanese text composition.
 */
function useStableDefaultValue(
  text: string | undefined,
  styleKey: string,
): string | undefined {
  const [snapshot, setSnapshot] = useState({ text, styleKey });
  if (snapshot.styleKey !== styleKey) setSnapshot({ text, styleKey });
  return snapshot.text;
}

/** For an uncontrolled input, pass the current text as `defaultValue`. */
export function TextField({
  label,
  ref,
  isLabelHidden = false,
  icon,
  unit,
  textVariant = 'body',
  error,
  hasDangerColor = false,
  isInSheet = false,
  defaultValue,
  onBlur,
  children,
  style,
  ...otherProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { colors, colorScheme } = useTheme();
  const fontFamily = useFontFamily();
  const { setFocusedView } = useScrollContent();
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  const isDanger = error !== undefined || hasDangerColor;
  const focusColor = isFocused ? colors.accent : colors.inputBorder;
  const borderColor = isDanger ? colors.danger : focusColor;
  // The variant's lineHeight is omitted, because it misaligns single-line input on iOS.
  const { fontSize, fontWeight } = TYPOGRAPHY[textVariant];
  const color = hasDangerColor ? colors.danger : colors.text;

  const stableDefaultValue = useStableDefaultValue(
    defaultValue,
    [color, fontFamily, fontScale].join(),
  );

  const Input = isInSheet ? SheetTextInput : TextInput;
  const inputProps: TextInputProps = {
    'aria-label': label,
    defaultValue: stableDefaultValue,
    // The label of the button above an iOS number pad is otherwise always English.
    inputAccessoryViewButtonLabel: t('common.done'),
    keyboardAppearance: colorScheme,
    maxFontSizeMultiplier: getMaxFontScale(textVariant),
    placeholderTextColor: colors.textSecondary,
    style: [styles.input, { fontFamily, fontSize, fontWeight, color }, style],
    onFocus: () => {
      setIsFocused(true);
      setFocusedView(fieldRef.current);
    },
    onBlur: () => {
      setIsFocused(false);
      setFocusedView(null);
      onBlur?.();
    },
    ...otherProps,
  };

  return (
    <View
      ref={fieldRef}
      collapsable={false}
      style={styles.field}
      // A message that appears below the focused input must stay above the keyboard too.
      onLayout={() => isFocused && setFocusedView(fieldRef.current)}
    >
      {!isLabelHidden && (
        <Text aria-hidden variant="secondaryStrong">
          {label}
        </Text>
      )}
      <Row
        style={[
          styles.box,
          { borderColor, backgroundColor: colors.surface },
          (isFocused || isDanger) && {
            boxShadow: `inset 0 0 0 1px ${borderColor}`,
          },
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <Input ref={ref} {...inputProps} />
        {unit !== undefined && (
          <Text
            variant="secondaryStrong"
            color="textSecondary"
            style={styles.unit}
          >
            {unit}
          </Text>
        )}
      </Row>
      <FieldError message={error} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + 2 },
  box: {
    paddingHorizontal: SPACING.md + 2,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.input - 2,
    paddingHorizontal: 0,
    paddingVertical: SPACING.xs,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flexShrink: 0 },
});
