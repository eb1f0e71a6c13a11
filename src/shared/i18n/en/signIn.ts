export const signIn = {
  tagline: 'Your stops, scans and paperwork.',
  label: {
    organization_code: 'Organization code',
    username: 'Username',
    password: 'Password',
  },
  required: {
    organization_code: 'Enter your organization code.',
    username: 'Enter your username.',
    password: 'Enter your password.',
  },
  error: {
    invalid_credentials: 'Invalid credentials',
    account_disabled: 'Account disabled',
    no_connection: 'No connection',
    throttled: 'Too many attempts. Wait a few minutes and try again.',
    server_error: 'The server has a problem. Try again in a moment.',
    storage_error: "Couldn't save to this phone. Free up space and try again.",
  },
  sessionEnded: 'Your session ended. Sign in again to send any saved work.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  submit: 'Sign in',
  help: 'No login? Ask your dispatcher.',
};
