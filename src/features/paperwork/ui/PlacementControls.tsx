import {StyleSheet, View} from 'react-native';
import {useTranslation} from '@/shared/i18n';
import {MAX_HEADER_FONT_SCALE, spacing} from '@/shared/theme';
import {IconButton, SplitRow, Text} from '@/shared/ui';

const SIZE_STEP_FACTOR = 1.2;

interface PlacementControlsProps {
  pageIndex: number;
  pageCount: number;
  onPageChange(pageIndex: number): void;
  onScale(factor: number): void;
}

export function PlacementControls({
  pageIndex,
  pageCount,
  onPageChange,
  onScale,
}: PlacementControlsProps) {
  const {t} = useTranslation('paperwork');

  return (
    <SplitRow style={styles.controls}>
      <View style={styles.group}>
        {pageCount > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              color="text"
              label={t('placement.previousPage')}
              isDisabled={pageIndex === 0}
              onPress={() => onPageChange(pageIndex - 1)}
            />
            <Text
              variant="bodyStrong"
              aria-live="polite"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {t('placement.pageNumber', {
                number: pageIndex + 1,
                total: pageCount,
              })}
            </Text>
            <IconButton
              icon="chevron-right"
              color="text"
              label={t('placement.nextPage')}
              isDisabled={pageIndex === pageCount - 1}
              onPress={() => onPageChange(pageIndex + 1)}
            />
          </>
        )}
      </View>
      <View style={[styles.group, styles.sizeGroup]}>
        <IconButton
          icon="minus"
          background="card"
          label={t('placement.smaller')}
          onPress={() => onScale(1 / SIZE_STEP_FACTOR)}
        />
        <Text
          variant="detail"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {t('placement.size')}
        </Text>
        <IconButton
          icon="plus"
          background="card"
          label={t('placement.larger')}
          onPress={() => onScale(SIZE_STEP_FACTOR)}
        />
      </View>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  controls: {columnGap: 0},
  group: {flexDirection: 'row', alignItems: 'center'},
  sizeGroup: {gap: spacing.sm},
});
