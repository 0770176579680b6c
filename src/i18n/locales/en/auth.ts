export const auth = {
  intro: 'Sign in with the details from your dispatcher.',
  companyCode: 'Company code',
  username: 'Username',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  autoLogin: 'Sign in automatically',
  signIn: 'Sign in',
  expired:
    'You were signed out. Anything unsent is kept for when you sign in again.',
  failures: {
    credentials: 'Wrong company code, username or password.',
    tooManyAttempts: 'Too many tries. Wait 5 minutes, then try again.',
    alreadySignedIn: 'This driver is already signed in on this device.',
    notInCrew:
      'This driver is not assigned to your vehicle. Ask dispatch to add them.',
    server: 'Signing in is not possible right now. Try again in a moment.',
  },
  signOut: {
    action: 'Sign out',
    confirm: 'Sign out now',
    title: 'Sign out?',
    text: 'You need a connection and your password to sign in again.',
    openState: 'Your working state keeps running: {{state}}.',
    unsent_one:
      '1 item has not been sent yet. It stays on this device and goes out when you sign in here again.',
    unsent_other:
      '{{count, number}} items have not been sent yet. They stay on this device and go out when you sign in here again.',
  },
};
