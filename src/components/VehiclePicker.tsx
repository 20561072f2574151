import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Vehicle } from '../domain/models';
import { matchesPlateNumber } from '../domain/vehicles';
import { useDisclosure } from '../hooks/useDisclosure';
import { FIXED_COLORS } from '../theme/colors';
import { RADII, SIZES, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { OptionSheet } from './OptionSheet';
import { PlateNumber } from './PlateNumber';
import { Row } from './Row';
import type { Option } from './SegmentedControl';
import { Text } from './Text';
import { TextField } from './TextField';

interface Props {
  vehicles: Vehicle[];
  vehicleId: string | null;
  onChange: (vehicleId: string | null) => void;
  /** Adds an option with this label that clears the selection. */
  emptyOptionLabel?: string;
  renderTrigger: (openPicker: () => void) => ReactNode;
}

const EMPTY_VALUE = 'none';

export function VehiclePicker({
  vehicles,
  vehicleId,
  onChange,
  emptyOptionLabel,
  renderTrigger,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [sheet, openSheet] = useDisclosure();
  const dropdownRef = useRef<IDropdownRef>(null);

  // Dropdown writes an index into each item, so it must not receive the cached vehicles.
  const options = useMemo(() => {
    const selectedFirst = [
      ...vehicles.filter(({ id }) => id === vehicleId),
      ...vehicles.filter(({ id }) => id !== vehicleId),
    ];
    const vehicleOptions = selectedFirst.map(vehicle => ({
      value: vehicle.id,
      label: vehicle.plateNumber,
    }));
    return emptyOptionLabel
      ? [{ value: EMPTY_VALUE, label: emptyOptionLabel }, ...vehicleOptions]
      : vehicleOptions;
  }, [vehicles, vehicleId, emptyOptionLabel]);

  /** The dropdown's modal is a single element to VoiceOver, which could select nothing in it. */
  async function openPicker(): Promise<void> {
    const usesVoiceOver =
      Platform.OS === 'ios' &&
      (await AccessibilityInfo.isScreenReaderEnabled());
    if (usesVoiceOver) openSheet();
    else dropdownRef.current?.open();
  }

  function handleSelect(value: string): void {
    onChange(value === EMPTY_VALUE ? null : value);
  }

  function renderHeader(handleSearch: (text: string) => void): ReactElement {
    function handleClose(): void {
      handleSearch('');
      dropdownRef.current?.close();
    }
    return (
      <View style={styles.header}>
        <Row isSpread>
          <Text role="heading" variant="heading">
            {t('vehiclePicker.title')}
          </Text>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={handleClose}
          />
        </Row>
        <TextField
          label={t('vehiclePicker.search')}
          isLabelHidden
          icon="magnify"
          placeholder={t('vehiclePicker.search')}
          autoCapitalize="none"
          returnKeyType="search"
          onChangeText={handleSearch}
        />
      </View>
    );
  }

  function renderOption(
    option: Option<string>,
    isSelected?: boolean,
  ): ReactElement {
    return (
      <Row
        accessible
        role="radio"
        aria-label={option.label}
        aria-checked={isSelected}
        isSpread
        style={styles.option}
      >
        {option.value === EMPTY_VALUE ? (
          <Text variant="bodyStrong">{option.label}</Text>
        ) : (
          <PlateNumber plateNumber={option.label} />
        )}
        {isSelected && <Icon name="check" color="accent" />}
      </Row>
    );
  }

  const emptyMessage = (
    <Text color="textSecondary" align="center" style={styles.emptyMessage}>
      {t(
        vehicles.length === 0
          ? 'vehiclePicker.noVehicles'
          : 'vehiclePicker.noMatch',
      )}
    </Text>
  );

  return (
    <View>
      {renderTrigger(openPicker)}
      <OptionSheet
        {...sheet}
        title={t('vehiclePicker.title')}
        options={options}
        value={vehicleId ?? EMPTY_VALUE}
        onChange={handleSelect}
      />
      {/* Only the library's list is shown: its own trigger has no role or pressed state. */}
      <View aria-hidden style={styles.libraryTrigger}>
        <Dropdown
          ref={dropdownRef}
          mode="modal"
          dropdownPosition="bottom"
          data={options}
          labelField="label"
          valueField="value"
          value={vehicleId ?? EMPTY_VALUE}
          onChange={(option: Option<string>) => handleSelect(option.value)}
          search
          searchQuery={matchesPlateNumber}
          autoScroll={false}
          renderInputSearch={renderHeader}
          renderItem={renderOption}
          flatListProps={{
            accessibilityLabel: t('vehiclePicker.title'),
            role: 'radiogroup',
            ListEmptyComponent: emptyMessage,
          }}
          activeColor={colors.accentSurface}
          backgroundColor={FIXED_COLORS.backdrop}
          containerStyle={[
            styles.panel,
            {
              width: width - 2 * SPACING.lg,
              maxHeight: height * 0.7,
              marginTop: insets.top,
              backgroundColor: colors.surface,
            },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  libraryTrigger: { height: 0, overflow: 'hidden' },
  // The panel is aligned to the top, so the keyboard does not cover the first matches.
  panel: {
    marginBottom: 'auto',
    paddingBottom: SPACING.sm,
    borderWidth: 0,
    borderRadius: RADII.statusCard,
    overflow: 'hidden',
  },
  header: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  option: {
    minHeight: SIZES.input,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  emptyMessage: { padding: SPACING.xl },
});
