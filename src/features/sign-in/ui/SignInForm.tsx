import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from '@/shared/i18n';
import {spacing} from '@/shared/theme';
import {
  Banner,
  Button,
  Card,
  IconButton,
  TextField,
  type TextFieldHandle,
} from '@/shared/ui';
import {useSignInForm, type FieldName} from '../model/useSignInForm';

export function SignInForm({onErrorShown}: {onErrorShown(): void}) {
  const {t} = useTranslation('signIn');
  const {
    values,
    setValue,
    isMissing,
    error,
    hasSessionExpired,
    isSubmitting,
    submitForm,
  } = useSignInForm();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const usernameRef = useRef<TextFieldHandle>(null);
  const passwordRef = useRef<TextFieldHandle>(null);

  function getFieldProps(name: FieldName) {
    return {
      label: t(`label.${name}`),
      value: values[name],
      error: isMissing(name) ? t(`required.${name}`) : null,
      onChangeText: (value: string) => setValue(name, value),
      autoCorrect: false,
      spellCheck: false,
    };
  }

  return (
    <Card isFeatured style={styles.card}>
      {hasSessionExpired && <Banner tone="info" message={t('sessionEnded')} />}
      <TextField
        {...getFieldProps('organization_code')}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => usernameRef.current?.focus()}
      />
      <TextField
        {...getFieldProps('username')}
        ref={usernameRef}
        autoCapitalize="none"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        {...getFieldProps('password')}
        ref={passwordRef}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isPasswordVisible ? 'hidePassword' : 'showPassword')}
            color="textSecondary"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {error && (
        <View onLayout={onErrorShown}>
          <Banner tone="danger" message={t(`error.${error}`)} />
        </View>
      )}
      <Button label={t('submit')} isBusy={isSubmitting} onPress={submitForm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg, padding: spacing.xl},
});
