import { Alert, Box, Button, CssBaseline, Stack, Typography } from '@mui/material';
import crateUrl from '@punnet/brand/drawings/crate-full.svg';
import {
  codeRequestSchema,
  type Credentials,
  credentialsSchema,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@punnet/domain/auth';
import { officeSessionRoutes } from '@punnet/domain/office';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Form, TextInput, useLogin } from 'react-admin';
import type { z } from 'zod';

import { callRoute } from '../../api/client';
import { Logo } from '../../components/Logo';
import { createResolver } from '../../inputs/createResolver';

interface StepProps<Values> {
  instruction: string;
  schema: z.ZodType<Values>;
  email: string | undefined;
  mutation: UseMutationResult<unknown, Error, Values>;
  submitLabel: string;
  children: ReactNode;
}

function Step<Values extends object>({
  instruction,
  schema,
  email,
  mutation,
  submitLabel,
  children,
}: StepProps<Values>): ReactNode {
  return (
    <Form
      resolver={createResolver(schema)}
      defaultValues={{ email }}
      onSubmit={(values: object) => mutation.mutate(values as Values)}
      disableInvalidFormNotification
      noValidate
    >
      <Typography color="textSecondary" sx={{ mb: 2 }}>
        {instruction}
      </Typography>
      {children}
      {mutation.error && (
        <Alert severity="error" sx={{ mb: 2 }}>
          {mutation.error.message}
        </Alert>
      )}
      <Button type="submit" variant="contained" loading={mutation.isPending} fullWidth>
        {submitLabel}
      </Button>
    </Form>
  );
}

export function SignInPage(): ReactNode {
  const login = useLogin();
  const [email, setEmail] = useState<string>();
  const signIn = useMutation({ mutationFn: (credentials: Credentials) => login(credentials) });
  const requestCode = useMutation({
    mutationFn: (body: { email: string }) => callRoute(officeSessionRoutes.requestCode, { body }),
    onSuccess(_response, body) {
      setEmail(body.email);
      signIn.reset();
    },
  });

  return (
    <Box component="main" sx={styles.page}>
      <CssBaseline enableColorScheme />
      <Stack sx={styles.form}>
        <Logo />
        <Typography variant="h1" sx={{ mt: 4 }}>
          Sign in
        </Typography>
        {requestCode.isSuccess ? (
          <>
            <Step
              key="code"
              instruction={`We’ve sent a code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
              schema={credentialsSchema}
              email={email}
              mutation={signIn}
              submitLabel="Sign in"
            >
              <TextInput
                source="code"
                label="Six-digit code"
                autoComplete="one-time-code"
                slotProps={{ htmlInput: { inputMode: 'numeric' } }}
                autoFocus
              />
            </Step>
            <Button onClick={requestCode.reset}>Ask for a new code</Button>
          </>
        ) : (
          <Step
            key="email"
            instruction="Enter your work address and we’ll e-mail you a code."
            schema={codeRequestSchema}
            email={email}
            mutation={requestCode}
            submitLabel="Send me a code"
          >
            <TextInput
              source="email"
              label="E-mail address"
              type="email"
              autoComplete="email"
              autoFocus
            />
          </Step>
        )}
      </Stack>
      <Box sx={styles.illustration}>
        <img src={crateUrl} alt="" width="60%" />
      </Box>
    </Box>
  );
}

const styles = {
  page: { display: 'grid', gridTemplateColumns: { md: '1fr 1fr' }, minHeight: '100vh' },
  form: { placeSelf: 'center', width: '100%', maxWidth: 420, gap: 1, p: 3 },
  illustration: {
    display: { xs: 'none', md: 'grid' },
    placeItems: 'center',
    bgcolor: 'tokens.peach',
  },
} as const;
