import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import type {PagePreview} from '@/entities/paperwork/model/pageFiles';
import {
  createSignatureBox,
  scaleSignatureBox,
} from '@/entities/paperwork/model/signatureBox';
import type {SignatureBox} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import type {Drawing} from '@/shared/pdf/drawing';
import {createStyles, MAX_HEADER_FONT_SCALE, spacing} from '@/shared/theme';
import {Button, DoubleTapGuard, Header, Screen, Text} from '@/shared/ui';
import {PlacementCanvas} from './PlacementCanvas';
import {PlacementControls} from './PlacementControls';

interface SignaturePlacementProps {
  header: ReactNode;
  /** At least one. */
  pages: PagePreview[];
  signature: Drawing;
  isStamping: boolean;
  onStamp(box: SignatureBox): void;
  onUsePieceList: (() => void) | null;
}

export function PlacementHeader({onBack}: {onBack(): void}) {
  const {t} = useTranslation('paperwork');
  return (
    <Header
      title={t('placement.title')}
      subtitle={t('placement.subtitle')}
      onBack={onBack}
    />
  );
}

function getPage(pages: PagePreview[], pageIndex: number): PagePreview {
  const page = pages[pageIndex];
  if (!page) {
    throw new RangeError(
      `pageIndex ${pageIndex} is outside ${pages.length} pages`,
    );
  }
  return page;
}

export function SignaturePlacement({
  header,
  pages,
  signature,
  isStamping,
  onStamp,
  onUsePieceList,
}: SignaturePlacementProps) {
  const {t} = useTranslation('paperwork');
  const styles = useStyles();
  const [pageIndex, setPageIndex] = useState(0);
  const box = useSharedValue(createSignatureBox(0, getPage(pages, 0)));

  function showPage(nextIndex: number) {
    setPageIndex(nextIndex);
    box.set(createSignatureBox(nextIndex, getPage(pages, nextIndex)));
  }

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <>
          <Text
            isCentered
            variant="detail"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.warning}>
            {t('placement.warning')}
          </Text>
          <DoubleTapGuard>
            <Button
              icon="stamper"
              label={t('placement.stamp')}
              isBusy={isStamping}
              onPress={() => onStamp(box.get())}
            />
          </DoubleTapGuard>
        </>
      }>
      <View style={styles.content}>
        <PlacementCanvas
          page={getPage(pages, pageIndex)}
          signature={signature}
          box={box}
        />
        <PlacementControls
          pageIndex={pageIndex}
          pageCount={pages.length}
          onPageChange={showPage}
          onScale={factor =>
            box.set(scaleSignatureBox(box.get(), factor, 'center'))
          }
          onUsePieceList={onUsePieceList}
        />
      </View>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  content: {
    flex: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.inset,
  },
  warning: {marginBottom: spacing.xs},
}));
