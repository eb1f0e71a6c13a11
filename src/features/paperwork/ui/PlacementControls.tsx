import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslation} from '@/shared/i18n';
import {MAX_HEADER_FONT_SCALE, spacing, touchTarget} from '@/shared/theme';
import {IconButton, SplitRow, Text, Touchable} from '@/shared/ui';

const SIZE_STEP_FACTOR = 1.2;
// Below this width, in dp at normal text size, the full labels would need a second row.
const MIN_LABELED_WIDTH = 380;

interface PlacementControlsProps {
  pageIndex: number;
  pageCount: number;
  onPageChange(pageIndex: number): void;
  onScale(factor: number): void;
  /** Null when the pages cannot be exchanged for a piece list. */
  onUsePieceList: (() => void) | null;
}

export function PlacementControls({
  pageIndex,
  pageCount,
  onPageChange,
  onScale,
  onUsePieceList,
}: PlacementControlsProps) {
  const {t} = useTranslation('paperwork');
  const {width, fontScale} = useWindowDimensions();
  const isCompact = width / fontScale < MIN_LABELED_WIDTH;
  const pageLabel = t('placement.pageNumber', {
    number: pageIndex + 1,
    total: pageCount,
  });

  return (
    <View>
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
                aria-label={pageLabel}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
                {isCompact ? `${pageIndex + 1}/${pageCount}` : pageLabel}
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
          {!isCompact && (
            <Text variant="detail" color="textSecondary">
              {t('placement.size')}
            </Text>
          )}
          <IconButton
            icon="plus"
            background="card"
            label={t('placement.larger')}
            onPress={() => onScale(SIZE_STEP_FACTOR)}
          />
        </View>
      </SplitRow>
      {onUsePieceList && (
        <Touchable onPress={() => onUsePieceList()} style={styles.link}>
          <Text
            isCentered
            variant="bodyStrong"
            color="accent"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {t('placement.usePieceList')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {columnGap: 0},
  group: {flexDirection: 'row', alignItems: 'center'},
  link: {justifyContent: 'center', minHeight: touchTarget.minimum},
  sizeGroup: {gap: spacing.sm},
});
