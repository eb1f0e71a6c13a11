import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {PaperworkDoc} from '@/shared/api/types';
import {createStyles, spacing} from '@/shared/theme';
import {usePagePreview} from '../model/usePagePreview';
import {PageView} from './PageView';

const DEFAULT_ASPECT_RATIO = 0.77;

interface DocumentPageProps {
  document: PaperworkDoc;
  pageIndex: number;
  /** Shown when the page's file cannot be read. */
  fallback: ReactNode;
}

/** A stored page with its stamped signature, as wide as its parent. */
export function DocumentPage({
  document,
  pageIndex,
  fallback,
}: DocumentPageProps) {
  const styles = useStyles();
  const pageId = document.page_paths[pageIndex] ?? null;
  const box =
    document.signature_box?.page === pageIndex ? document.signature_box : null;
  const {preview: page, hasFailed} = usePagePreview(pageId);
  const {preview: signature} = usePagePreview(box && document.signature_path);
  const aspectRatio = page ? page.width / page.height : DEFAULT_ASPECT_RATIO;

  return (
    <View style={[styles.page, {aspectRatio}]}>
      {page && <PageView page={page} />}
      {(hasFailed || pageId === null) && (
        <View style={styles.fallback}>{fallback}</View>
      )}
      {page && box && signature && (
        <View
          style={[
            styles.signature,
            {
              left: `${100 * box.x}%`,
              top: `${100 * box.y}%`,
              width: `${100 * box.w}%`,
              height: `${100 * box.h}%`,
            },
          ]}>
          <PageView page={signature} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  page: {width: '100%', backgroundColor: colors.paper},
  fallback: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  signature: {position: 'absolute'},
}));
