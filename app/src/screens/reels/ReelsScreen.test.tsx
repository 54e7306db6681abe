import { mediaEndpoints } from '@sumbi/core/media/endpoints';
import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { stubEndpoint } from '@sumbi/test/phone/apiStubs';
import { enableFakeTimers } from '@sumbi/test/phone/fakeTimers';
import { buildUser, renderApp } from '@sumbi/test/phone/renderApp';
import { listLivePlayers } from '@sumbi/test/phone/videoDouble';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { randomUUID } from 'node:crypto';
import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { VideoSurface } from '../../components/media/VideoSurface';
import { InlineVideo } from '../../features/reels/InlineVideo';
import { useSoundStore } from '../../features/reels/soundStore';
import { STALL_TIMEOUT_MS } from '../../features/reels/useClipSource';
import { queryClient } from '../../services/queryClient';
import ReelsScreen from './ReelsScreen';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

function buildVideoPost(text: string) {
  const author = buildUser();
  return {
    id: randomUUID(),
    authorId: author.id,
    author,
    text,
    media: [{ key: randomUUID(), kind: 'video', width: 720, height: 1280, durationSec: 20 }],
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    isSaved: false,
  };
}

const posts = Array.from({ length: 6 }, (_, index) => buildVideoPost(`Caption ${index}`));

function getPostIndexes(players) {
  return players.map(({ uri }) => posts.findIndex((post) => uri.includes(post.media[0].key)));
}

function listPlayingPlayers() {
  return listLivePlayers().filter((player) => player.playing);
}

async function renderReels() {
  await renderApp(<ReelsScreen />);
  fireEvent(await screen.findByTestId('reel-stage'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
}

function dragPager(translationY: number) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('reel-pager'), [
      { state: State.END, translationY, velocityY: 0 },
    ]),
  );
}

function changeAppState(state: string) {
  AppState.currentState = state;
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
  );
}

function emitPlayerStatus(status: string) {
  return act(async () => listPlayingPlayers()[0].emitStatus(status));
}

beforeEach(() => {
  AppState.currentState = 'active';
  useIsFocused.mockReturnValue(true);
  useSoundStore.setState(useSoundStore.getInitialState());
  stubEndpoint(postEndpoints.listPosts, () => ({ items: posts, nextCursor: null }));
});

test('the first reel loops muted while the next one preloads', async () => {
  await renderReels();
  expect(listLivePlayers()).toMatchObject([
    { playing: true, muted: true, loop: true },
    { playing: false },
  ]);
});

test('after each swipe three players exist and one plays', async () => {
  await renderReels();
  for (const index of [1, 2, 3]) {
    await dragPager(-400);
    await waitFor(() =>
      expect(getPostIndexes(listLivePlayers())).toEqual([index - 1, index, index + 1]),
    );
    expect(getPostIndexes(listPlayingPlayers())).toEqual([index]);
  }
});

test('the next reel plays before another player is created', async () => {
  await renderReels();
  enableFakeTimers();
  await dragPager(-400);
  act(() => jest.advanceTimersByTime(50));
  expect(listLivePlayers()).toMatchObject([{ playing: false }, { playing: true }]);
});

test('a short drag stays on the reel', async () => {
  await renderReels();
  await dragPager(-60);
  expect(getPostIndexes(listPlayingPlayers())).toEqual([0]);
});

test('leaving the screen releases every player', async () => {
  await renderReels();
  useIsFocused.mockReturnValue(false);
  screen.rerender(<ReelsScreen />);
  expect(listLivePlayers()).toEqual([]);
});

test('the reel pauses while the app is in the background', async () => {
  await renderReels();
  await changeAppState('background');
  expect(listPlayingPlayers()).toEqual([]);
  await changeAppState('active');
  expect(getPostIndexes(listPlayingPlayers())).toEqual([0]);
});

test('the sound stays on for the next reel', async () => {
  await renderReels();
  fireEvent.press(screen.getByLabelText('Turn sound on'));
  await dragPager(-400);
  expect(listPlayingPlayers()).toMatchObject([{ muted: false }]);
});

test('a refresh that adds posts keeps the same player running', async () => {
  await renderReels();
  await dragPager(-400);
  const [player] = listPlayingPlayers();
  const items = [buildVideoPost('New'), posts[0], { ...posts[1], text: 'Edited' }];
  stubEndpoint(postEndpoints.listPosts, () => ({ items, nextCursor: null }));
  await act(() => queryClient.invalidateQueries());
  await screen.findByText('Edited');
  expect(listPlayingPlayers()[0]).toBe(player);
});

test('a clip without a rendition falls back to the original', async () => {
  stubEndpoint(mediaEndpoints.getMediaAccess, () => ({
    signature: 'signed',
    hasLightRendition: false,
  }));
  await renderReels();
  await emitPlayerStatus('error');
  await waitFor(() => expect(listPlayingPlayers()[0].uri).toMatch(/\?signature=signed$/));
});

test('a codec that the device lacks is named as the reason', async () => {
  stubEndpoint(mediaEndpoints.getMediaAccess, () => ({
    signature: 'signed',
    hasLightRendition: false,
  }));
  await renderReels();
  await emitPlayerStatus('error');
  await waitFor(() => expect(listPlayingPlayers()[0].uri).toContain('signed'));
  listPlayingPlayers()[0].availableVideoTracks = [{ isSupported: false }];
  await emitPlayerStatus('readyToPlay');
  expect(screen.getByText(/can’t play the clip’s format/)).toBeOnTheScreen();
});

test('a broken clip does not block the swipe', async () => {
  await renderReels();
  await emitPlayerStatus('error');
  await screen.findByText(/didn’t load/);
  await dragPager(-400);
  expect(getPostIndexes(listPlayingPlayers())).toEqual([1]);
});

test('Retry replaces a stalled player', async () => {
  await renderReels();
  await emitPlayerStatus('readyToPlay');
  const [stalledPlayer] = listPlayingPlayers();
  enableFakeTimers();
  await emitPlayerStatus('loading');
  act(() => jest.advanceTimersByTime(STALL_TIMEOUT_MS));
  fireEvent.press(screen.getByText('Retry'));
  expect(listLivePlayers()).not.toContain(stalledPlayer);
  expect(getPostIndexes(listPlayingPlayers())).toEqual([0]);
});

test('a player that is ready before effects run is reported as ready', async () => {
  function ReadyEmitter() {
    useLayoutEffect(() => listLivePlayers()[0].emitStatus('readyToPlay'), []);
    return null;
  }
  const onStatusChange = jest.fn();
  await renderApp(
    <>
      <VideoSurface
        source="clip.mp4"
        contentFit="cover"
        isPlaying
        isMuted
        onStatusChange={onStatusChange}
      />
      <ReadyEmitter />
    </>,
  );
  expect(onStatusChange).toHaveBeenLastCalledWith('ready');
});

test('of two feed videos in view, only one has a player', async () => {
  const props = { isActive: true, width: 390, height: 520, onPress: jest.fn() };
  await renderApp(
    <>
      {posts.slice(0, 2).map((post) => (
        <InlineVideo {...props} key={post.id} media={post.media[0]} />
      ))}
    </>,
  );
  expect(listLivePlayers()).toMatchObject([{ playing: true, muted: true }]);
});
