import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import type {PaperworkDoc} from '@/shared/api/types';
import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {createStyles, spacing} from '@/shared/theme';
import {Card, Icon, Text, Touchable, useIsLargeText} from '@/shared/ui';
import {DocumentBadges} from './DocumentBadges';
import {DocumentPage} from './DocumentPage';
import {PdfButton} from './PdfButton';

export const DocumentCard = memo(function DocumentCard({
  document,
}: {
  document: PaperworkDoc;
}) {
  const {t} = useTranslation('paperwork');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();

  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate('Document', {documentId: document.id})
        }
        style={styles.summary}>
        {!isLargeText && (
          <View style={styles.thumbnail}>
            <DocumentPage
              document={document}
              pageIndex={document.signature_box?.page ?? 0}
              fallback={<Icon name="image-off-outline" color="onPaper" />}
            />
          </View>
        )}
        <View style={styles.texts}>
          <View>
            <Text variant="bodyStrong">{t(`kind.${document.kind}`)}</Text>
            <Text variant="detail" color="textSecondary">
              {joinDetails(
                document.page_paths.length > 0 &&
                  t('pageCount', {count: document.page_paths.length}),
                document.signer_name &&
                  t('signedBy', {name: document.signer_name}),
              )}
            </Text>
            {document.file_name !== null && (
              <Text variant="detail" color="textSecondary">
                {document.file_name}
              </Text>
            )}
          </View>
          <DocumentBadges document={document} />
        </View>
      </Touchable>
      <PdfButton document={document} variant="tonal" />
    </Card>
  );
});

const useStyles = createStyles(colors => ({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  thumbnail: {
    width: 52,
    maxHeight: 76,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 6,
  },
  texts: {flex: 1, gap: 6},
}));
