import {useWindowDimensions, View} from 'react-native';
import type {SeatOccupancy} from '@/entities/piece/model/seats';
import {useWork} from '@/entities/work/model/WorkContext';
import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {createStyles, radii, spacing} from '@/shared/theme';
import {Icon, ProgressBar, SectionLabel, Text, Touchable} from '@/shared/ui';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface SeatGridProps {
  seats: readonly SeatOccupancy[];
  selectedSeatId: string | undefined;
  onSelect(seatId: string): void;
}

export function SeatGrid({seats, selectedSeatId, onSelect}: SeatGridProps) {
  const {t} = useTranslation('stopFlow');
  const styles = useStyles();
  const vehicle = useWork(state => state.driver.vehicle_id);
  const {fontScale} = useWindowDimensions();
  const width = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '50%';
  const title = t('seats.inVehicle', {vehicle});

  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {seats.map(({seat, pieceCount}) => {
          const isSelected = seat.id === selectedSeatId;
          return (
            <View key={seat.id} style={[styles.cell, {width}]}>
              <Touchable
                role="radio"
                aria-checked={isSelected}
                onPress={() => onSelect(seat.id)}
                style={[styles.seat, isSelected && styles.selected]}>
                <View style={styles.titleRow}>
                  <Text variant="cardTitle">{seat.label}</Text>
                  {isSelected && (
                    <Icon name="check-circle" size={22} color="primary" />
                  )}
                </View>
                <Text variant="detail" color="textSecondary">
                  {joinDetails(
                    pieceCount >= seat.capacity && t('seats.full'),
                    t('countOf', {value: pieceCount, total: seat.capacity}),
                  )}
                </Text>
                <ProgressBar
                  value={pieceCount}
                  total={seat.capacity}
                  color="accent"
                />
              </Touchable>
            </View>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2},
  cell: {padding: spacing.md / 2},
  seat: {
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  titleRow: {flexDirection: 'row', justifyContent: 'space-between'},
}));
