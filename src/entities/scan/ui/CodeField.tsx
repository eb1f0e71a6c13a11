import {useEffect, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslation} from '@/shared/i18n';
import {spacing} from '@/shared/theme';
import {Button, TextField, type TextFieldHandle} from '@/shared/ui';

// Submit moves below the field rather than clip its placeholder.
const MIN_FIELD_WIDTH = 190;

interface CodeFieldProps {
  shouldFocus: boolean;
  onSubmit(rawCode: string): void;
}

/** Clears and keeps focus after each code, so that a keyboard-wedge scanner can send the next. */
export function CodeField({shouldFocus, onSubmit}: CodeFieldProps) {
  const {t} = useTranslation('scan');
  const {fontScale} = useWindowDimensions();
  const fieldRef = useRef<TextFieldHandle>(null);
  const [text, setText] = useState('');

  useEffect(() => {
    if (shouldFocus) {
      fieldRef.current?.focus();
    }
  }, [shouldFocus]);

  function submitCode(rawCode: string) {
    setText('');
    fieldRef.current?.focus();
    onSubmit(rawCode);
  }

  return (
    <View style={styles.row}>
      <View style={[styles.field, {flexBasis: MIN_FIELD_WIDTH * fontScale}]}>
        <TextField
          ref={fieldRef}
          isLabelInside
          label={t('typeCode')}
          icon="keyboard-outline"
          value={text}
          onChangeText={setText}
          // A wedge scanner can send Enter before `text` has caught up.
          onSubmitEditing={event => submitCode(event.nativeEvent.text)}
          submitBehavior="submit"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="send"
        />
      </View>
      <Button
        variant="tonal"
        label={t('submit')}
        style={styles.submit}
        onPress={() => submitCode(text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  field: {flexGrow: 100, flexShrink: 1},
  submit: {flexGrow: 1},
});
