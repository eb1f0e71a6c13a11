import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  isSignature,
  type Stroke,
} from '@/entities/paperwork/model/signatureStrokes';
import {getTargetName} from '@/entities/paperwork/model/target';
import {listPieces} from '@/entities/work/model/selectors';
import {useWork} from '@/entities/work/model/WorkContext';
import {MAX_NAME_LENGTH} from '@/shared/api/limits';
import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {spacing} from '@/shared/theme';
import {Button, Header, Screen, TextField} from '@/shared/ui';
import {findSignerNameError} from '../model/signerName';
import {SignaturePad} from './SignaturePad';

interface SignatureCaptureProps {
  targetId: string;
  signerName: string;
  strokes: Stroke[];
  onSignerNameChange(signerName: string): void;
  onStrokeEnd(stroke: Stroke): void;
  onClear(): void;
  onDone(): void;
  onBack(): void;
}

export function SignatureCapture({
  targetId,
  signerName,
  strokes,
  onSignerNameChange,
  onStrokeEnd,
  onClear,
  onDone,
  onBack,
}: SignatureCaptureProps) {
  const {t} = useTranslation(['paperwork', 'common']);
  const targetName = useWork(state => getTargetName(state, targetId));
  const pieceCount = useWork(state => listPieces(state, targetId).length);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [clearCount, setClearCount] = useState(0);
  const nameError = findSignerNameError(signerName);
  const hasSignature = isSignature(strokes);

  function clearPad() {
    onClear();
    setClearCount(count => count + 1);
    setIsSubmitted(false);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('addSignature')}
          subtitle={joinDetails(
            targetName,
            pieceCount > 0 && t('common:pieceCount', {count: pieceCount}),
          )}
          onBack={onBack}
        />
      }
      footer={
        <View style={styles.actions}>
          <Button
            variant="text"
            label={t('signature.clear')}
            onPress={clearPad}
            style={styles.clear}
          />
          <Button
            label={t('common:done')}
            onPress={() =>
              hasSignature && !nameError ? onDone() : setIsSubmitted(true)
            }
            style={styles.done}
          />
        </View>
      }>
      <View style={styles.content}>
        <TextField
          label={t('signature.signerName')}
          value={signerName}
          onChangeText={onSignerNameChange}
          error={
            isSubmitted && nameError
              ? t(`signature.${nameError}`, {maximum: MAX_NAME_LENGTH})
              : null
          }
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <SignaturePad
          key={clearCount}
          initialStrokes={strokes}
          isSignatureMissing={isSubmitted && !hasSignature}
          onStrokeEnd={onStrokeEnd}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, gap: spacing.md, padding: spacing.lg},
  actions: {flexDirection: 'row', gap: spacing.sm},
  clear: {flexGrow: 1},
  done: {flexGrow: 4},
});
