import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { ApiError } from '@sumbi/core/contract/errors';
import { stubEndpoint } from '@sumbi/test/phone/apiStubs';
import { buildUser, renderApp } from '@sumbi/test/phone/renderApp';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { randomUUID } from 'node:crypto';
import { Button } from '../../components/Button';
import { sendSessionRevocations, signOut } from '../../features/accounts/sessionRevocation';
import { updatePreferences } from '../../stores/preferenceStore';
import { saveSession } from '../../stores/sessionStore';
import { runAsMember } from '../../stores/signInIntentStore';
import AuthLayout from './AuthLayout';
import ProfileSetupScreen from './ProfileSetupScreen';
import SignInScreen from './SignInScreen';
import VerifyScreen from './VerifyScreen';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../../app.config') },
}));

function buildSession(user = buildUser(), sessionId = randomUUID()) {
  const payload = Buffer.from(JSON.stringify({ sid: sessionId })).toString('base64url');
  return { accessToken: `header.${payload}.signature`, refreshToken: 'refresh-token', user };
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

/** Opens Sign-in through a guest's write action, and returns that action. */
async function openSignIn() {
  const likePost = jest.fn();
  const context = getMockContext({
    _layout: () => <Stack />,
    index: () => <Button label="Like" onPress={() => runAsMember(likePost)} />,
    'auth/_layout': AuthLayout,
    'auth/sign-in': SignInScreen,
    'auth/verify': VerifyScreen,
    'auth/profile-setup': ProfileSetupScreen,
  });
  await renderApp(<ExpoRoot context={context} location="/" />);
  await pressButton('Like');
  return likePost;
}

async function submitCredentials(buttonName) {
  await fireEventAsync.changeText(await screen.findByLabelText('E-mail'), 'mina@sumbi.test');
  await fireEventAsync.changeText(screen.getByLabelText('Password'), 'soft coral garden');
  await pressButton(buttonName);
}

async function signUp() {
  const user = buildUser({ profileComplete: false });
  const signUpHandler = stubEndpoint(accountEndpoints.signUp, () => buildSession(user));
  await fireEventAsync.press(await screen.findByRole('tab', { name: 'Create account' }));
  await submitCredentials('Create account');
  await fireEventAsync.changeText(await screen.findByLabelText('Display name'), 'Mina');
  await fireEventAsync.changeText(screen.getByLabelText('Handle'), 'mina');
  return { user, signUpHandler };
}

test('the pending action runs only after Profile setup', async () => {
  const likePost = await openSignIn();
  const { user } = await signUp();
  expect(likePost).not.toHaveBeenCalled();
  stubEndpoint(accountEndpoints.updateMe, () => ({ ...user, profileComplete: true }));
  await pressButton('Start diving');
  await waitFor(() => expect(likePost).toHaveBeenCalledTimes(1));
});

test('the pending action is dropped when the guest goes back', async () => {
  stubEndpoint(accountEndpoints.signIn, () => buildSession());
  const likePost = await openSignIn();
  await pressButton('Back');
  await screen.findByRole('button', { name: 'Like' });
  act(() => router.push('/auth/sign-in'));
  await submitCredentials('Sign in');
  await screen.findByRole('button', { name: 'Like' });
  expect(likePost).not.toHaveBeenCalled();
});

test('sign-up sends the preferences of the guest and the deep link of the app', async () => {
  await openSignIn();
  act(() => updatePreferences({ units: 'imperial' }));
  const { signUpHandler } = await signUp();
  expect(signUpHandler.mock.calls[0][0].body).toMatchObject({
    units: 'imperial',
    redirectUri: 'sumbi://auth/verify',
  });
});

test('a taken handle is shown beside its field', async () => {
  stubEndpoint(accountEndpoints.updateMe, () => {
    throw new ApiError('handle_taken', { fields: { handle: 'handle_taken' } });
  });
  await openSignIn();
  await signUp();
  await pressButton('Start diving');
  expect(await screen.findByText('That handle is taken.')).toBeOnTheScreen();
});

test('a deep link that arrives during Sign-in completes the pending action', async () => {
  const verifyHandler = stubEndpoint(accountEndpoints.verifyMagicLink, () => buildSession());
  const likePost = await openSignIn();
  act(() => router.navigate('/auth/verify?token=mailed-token'));
  await waitFor(() => expect(likePost).toHaveBeenCalledTimes(1));
  expect(verifyHandler.mock.calls.map(([{ body }]) => body.token)).toEqual(['mailed-token']);
});

test('an unreachable server shows a retry message and keeps the input', async () => {
  await openSignIn();
  await submitCredentials('Sign in');
  await screen.findByText('Can’t reach Sumbi. Check your connection and try again.');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('soft coral garden');
});

describe('signing out without a connection', () => {
  test('removes the tokens from the secure store', async () => {
    await saveSession(buildSession());
    await signOut();
    expect(await SecureStore.getItemAsync('sumbi.credentials')).toBeNull();
  });

  test('ends the session on the server later', async () => {
    const sessionId = randomUUID();
    await saveSession(buildSession(buildUser(), sessionId));
    await signOut();
    await sendSessionRevocations();
    const signOutHandler = stubEndpoint(accountEndpoints.signOut, () => ({}));
    await sendSessionRevocations();
    expect(signOutHandler).toHaveBeenLastCalledWith({ body: { sessionId } });
  });
});
