import {View} from 'react-native';
import {DocumentPage} from '@/entities/paperwork/ui/DocumentPage';
import {isDraft} from '@/entities/work/model/selectors';
import type {PaperworkDoc} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {createStyles, spacing, touchTarget} from '@/shared/theme';
import {Icon, IconButton, SectionLabel, SplitRow, Text} from '@/shared/ui';

interface DocumentPageItemProps {
  document: PaperworkDoc;
  pageIndex: number;
  onRemove(): void;
}

export function DocumentPageItem({
  document,
  pageIndex,
  onRemove,
}: DocumentPageItemProps) {
  const {t} = useTranslation('paperwork');
  const styles = useStyles();
  const number = pageIndex + 1;
  const label = t('placement.pageNumber', {
    number,
    total: document.page_paths.length,
  });

  return (
    <View>
      <SplitRow style={styles.heading}>
        <SectionLabel>{label}</SectionLabel>
        {isDraft(document) && (
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t('document.removePage', {number})}
            onPress={onRemove}
          />
        )}
      </SplitRow>
      <View
        accessible
        role="img"
        aria-label={label}
        tabIndex={0}
        style={styles.page}>
        <DocumentPage
          document={document}
          pageIndex={pageIndex}
          fallback={
            <>
              <Icon name="image-off-outline" size={40} color="onPaper" />
              <Text isCentered color="onPaper">
                {t('pageUnavailable')}
              </Text>
            </>
          }
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  heading: {alignContent: 'center', minHeight: touchTarget.minimum},
  page: {marginBottom: spacing.xs, borderWidth: 1, borderColor: colors.border},
}));
