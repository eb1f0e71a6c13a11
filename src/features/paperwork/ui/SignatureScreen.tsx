import {useMemo, useState} from 'react';
import {
  createSignatureDrawing,
  type Stroke,
} from '@/entities/paperwork/model/signatureStrokes';
import {useWork} from '@/entities/work/model/WorkContext';
import {useTranslation} from '@/shared/i18n';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useBackHandler} from '@/shared/navigation/useBackHandler';
import {Button, ConfirmSheet, EmptyState, Screen, Skeleton} from '@/shared/ui';
import {useSignaturePages} from '../model/useSignaturePages';
import {useStamp} from '../model/useStamp';
import {SignatureCapture} from './SignatureCapture';
import {PlacementHeader, SignaturePlacement} from './SignaturePlacement';

/** The pad and the placement share one route, so that Stamp returns to the caller in one step. */
export function SignatureScreen({navigation, route}: ScreenProps<'Signature'>) {
  const {t} = useTranslation(['paperwork', 'common']);
  const {documentId = null, ...target} = route.params;
  const [signerName, setSignerName] = useState('');
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [isPlacing, setIsPlacing] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  // The pages load while the recipient signs.
  const {
    value: content,
    hasFailed,
    retryLoad,
  } = useSignaturePages(target, documentId);
  const {stampSignature, isStamping} = useStamp(navigation.goBack);
  const isDocumentUnsigned = useWork(
    state =>
      documentId !== null && state.documents.get(documentId)?.stamped === false,
  );
  const signature = useMemo(
    () => (isPlacing ? createSignatureDrawing(strokes) : null),
    [isPlacing, strokes],
  );

  function goBack() {
    if (isPlacing) {
      setIsPlacing(false);
    } else if (strokes.length > 0 || signerName !== '') {
      setIsDiscarding(true);
    } else {
      navigation.goBack();
    }
  }
  useBackHandler(true, goBack);

  if (signature === null) {
    return (
      <>
        <SignatureCapture
          targetId={target.targetId}
          signerName={signerName}
          strokes={strokes}
          onSignerNameChange={setSignerName}
          onStrokeEnd={stroke => setStrokes(previous => [...previous, stroke])}
          onClear={() => setStrokes([])}
          onDone={() => setIsPlacing(true)}
          onBack={goBack}
        />
        <ConfirmSheet
          isOpen={isDiscarding}
          icon="draw"
          tone="danger"
          title={t('signature.discardTitle')}
          description={t('signature.discardDescription')}
          cancelLabel={t('signature.keep')}
          confirmLabel={t('signature.discard')}
          onClose={() => setIsDiscarding(false)}
          onConfirm={() => {
            setIsDiscarding(false);
            navigation.goBack();
          }}
        />
      </>
    );
  }

  const header = <PlacementHeader onBack={goBack} />;
  const switchToPieceList = () => navigation.setParams({documentId: undefined});

  if (content === null) {
    return (
      <Screen
        header={header}
        footer={
          hasFailed &&
          documentId !== null && (
            <Button
              label={t('placement.usePieceList')}
              onPress={switchToPieceList}
            />
          )
        }>
        {hasFailed ? (
          <EmptyState
            icon="file-alert-outline"
            tone="danger"
            title={t('placement.loadFailedTitle')}
            description={t('placement.loadFailedDescription')}
            action={{label: t('common:retry'), onPress: retryLoad}}
          />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }

  return (
    <SignaturePlacement
      header={header}
      pages={content.pages}
      signature={signature}
      isStamping={isStamping}
      onStamp={box =>
        stampSignature({
          target,
          replacedId: documentId,
          content,
          signerName,
          signature,
          box,
        })
      }
      onUsePieceList={isDocumentUnsigned ? switchToPieceList : null}
    />
  );
}
