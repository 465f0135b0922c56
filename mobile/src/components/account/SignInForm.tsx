import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema, signUpSchema, type Credentials } from '@meal-prep/core/account/credentials';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { signIn, type SignInMode } from '@/stores/account';
import { space } from '@/theme';

const MODES = {
  signin: {
    schema: signInSchema,
    submit: 'Sign in',
    autoComplete: 'current-password',
    placeholder: undefined,
    other: 'signup',
    toOther: 'New here? Create an account',
  },
  signup: {
    schema: signUpSchema,
    submit: 'Create account',
    autoComplete: 'new-password',
    placeholder: 'At least 8 characters',
    other: 'signin',
    toOther: 'I already have an account',
  },
} as const;

interface Props {
  firstMode: SignInMode;
  email: string;
  onSignedIn: () => void;
}

export function SignInForm({ firstMode, email, onSignedIn }: Props): ReactElement {
  const [mode, setMode] = useState(firstMode);
  const [passwordShows, setPasswordShows] = useState(false);
  const { schema, submit, autoComplete, placeholder, other, toOther } = MODES[mode];
  const { control, handleSubmit, setError, clearErrors, setFocus, formState } =
    useForm<Credentials>({ resolver: zodResolver(schema), defaultValues: { email, password: '' } });

  const send = handleSubmit(async (credentials) => {
    const message = await signIn(mode, credentials);
    if (message) setError('root', { message });
    else onSignedIn();
  });

  return (
    <View style={styles.form}>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <Field
            ref={field.ref}
            label="Email"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
        )}
      />
      <Controller
        control={control}
        name="password"
        render={({ field, fieldState }) => (
          <Field
            ref={field.ref}
            label="Password"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            placeholder={placeholder}
            secureTextEntry={!passwordShows}
            autoComplete={autoComplete}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={() => !formState.isSubmitting && void send()}
          />
        )}
      />
      <View style={styles.reveal}>
        <Chip
          title="Show password"
          selected={passwordShows}
          onPress={() => setPasswordShows(!passwordShows)}
        />
      </View>
      {formState.errors.root && (
        <Text role="alert" color="expired">
          {formState.errors.root.message}
        </Text>
      )}
      <Button title={submit} busy={formState.isSubmitting} onPress={send} />
      <Button
        title={toOther}
        variant="quiet"
        size="small"
        onPress={() => {
          clearErrors();
          setMode(other);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.sm }, reveal: { flexDirection: 'row' } });
