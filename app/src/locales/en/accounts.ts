export const accounts = {
  errors: {
    handle_taken: 'That handle is taken.',
    invalid_credentials: 'That e-mail and password don’t match.',
    wrong_password: 'That password isn’t right.',
    email_taken:
      'This address is already in use. If it’s yours, sign in with a password or an e-mail link.',
    address_unconfirmed: 'This address hasn’t been confirmed yet.',
    address_mismatch: 'This e-mail is for a different account from the one signed in here.',
    mail_link_rejected: 'This link has expired or was already used.',
    mail_code_rejected: 'That code is wrong or has expired. Check it, or send the e-mail again.',
  },
  validation: {
    invalid_handle: 'Use 3–20 characters: a–z, 0–9 and _.',
    invalid_email: 'Enter an address such as mina@example.com.',
    invalid_mail_code: 'Enter the digits from the e-mail.',
  },
  offline: 'You’re offline. This step needs a connection.',
  fields: {
    email: 'E-mail',
    newEmail: 'New e-mail',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    passwordHint: 'At least {{min}} characters.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    code: '{{length}}-digit code',
  },
  signIn: {
    title: 'Welcome to Sumbi',
    subtitle: 'Sign in or join to log, post and book.',
    action: 'Sign in',
    or: 'or',
    magicLink: 'E-mail me a link',
    forgotPassword: 'Forgot your password?',
    expired:
      'You were signed out. Dives on this device are safe and will sync when you sign in again.',
    deletionCancelled: 'Welcome back. Your account will not be deleted.',
  },
  signUp: {
    title: 'Dive in',
    subtitle: 'Log every dive, even with no signal.',
    action: 'Create account',
  },
  signOut: {
    title: 'Sign out?',
    action: 'Sign out',
    message: 'Your dives stay in your account, and are removed from this device.',
    unsyncedDives_one:
      '{{count}} dive hasn’t synced yet. It stays on this device, hidden from others, and syncs when you next sign in here.',
    unsyncedDives_other:
      '{{count}} dives haven’t synced yet. They stay on this device, hidden from others, and sync when you next sign in here.',
    noAddress:
      'Your account has no e-mail address, so you won’t be able to sign in again. Add one in Settings first.',
  },
  mail: {
    title: 'Check your inbox',
    sent: 'We sent a link and a code to {{email}}. Open the link, or enter the code here.',
    continue: 'Continue',
    resend: 'Send it again',
    resent: 'Sent. Use the newest e-mail.',
  },
  link: {
    title: 'Almost there',
    failed: 'Couldn’t open this link',
    requestAnother: 'Get a new link',
    switchAccount: 'Switch account',
  },
  handoff: {
    title: 'Continue in the app',
    subtitle: 'You asked for this link in the Sumbi app.',
    openApp: 'Open the Sumbi app',
    stay: 'Continue in this browser',
  },
  claim: {
    title: 'Is this your account?',
    explanation:
      'An account was created with this address, but the address was never confirmed. If it’s yours, enter its password.',
    confirm: 'Confirm and sign in',
    takeHint:
      'Not yours, or no longer know the password? You can use your address for a new account.',
    take: 'Start a new account',
    takeTitle: 'Start a new account?',
    takeMessage:
      'The new account starts empty. The other account keeps its dives and posts, but loses this address.',
  },
  reset: {
    title: 'Set a new password',
    sent: 'If {{email}} has an account, we sent it a link and a code. Open the link, or enter the code here.',
  },
  setup: {
    title: 'Set up your profile',
    subtitle: 'This is how buddies will find you.',
    displayName: 'Display name',
    handle: 'Handle',
    certLevel: 'Certification level',
    action: 'Start diving',
    confirmationSent: 'We sent a confirmation to {{email}}. You can open it later.',
  },
  password: {
    title: 'Password',
    change: 'Change password',
    set: 'Set a password',
    changeHint: 'Your other devices will be signed out.',
    setHint: 'You sign in with e-mail links. To add a password, we’ll send you a code first.',
    sendCode: 'E-mail me a code',
    save: 'Save password',
    saved: 'Password saved.',
  },
  email: {
    title: 'E-mail address',
    confirmed: 'Confirmed',
    unconfirmed: 'Not confirmed',
    unconfirmedHint:
      'Confirm your address, so that you can get back in if you forget your password.',
    confirm: 'Confirm',
    send: 'Send a confirmation e-mail',
    enterCode: 'I already have a code',
    confirmedToast: 'Your address is confirmed.',
    missingTitle: 'Add an e-mail address',
    missing:
      'The owner of the address you signed up with has claimed it. Your data is safe, but you need another address to sign in again.',
    add: 'Add address',
    later: 'Later',
    change: 'Change address',
    needsPassword: 'To change your address, set a password first.',
  },
};
