import { ApiError } from '@sumbi/core/contract/errors';
import { memberEndpoints } from '@sumbi/core/members/endpoints';
import { diveFactsSchema } from '@sumbi/core/posts/diveFacts';
import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { stubEndpoint } from '@sumbi/test/phone/apiStubs';
import { buildPost, buildPostMedia } from '@sumbi/test/phone/postBuilders';
import { buildUser, renderApp } from '@sumbi/test/phone/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CanceledError } from 'axios';
import { ExpoRoot, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';
import { Platform, Share } from 'react-native';
import { createDraftFromPost, createEmptyDraft } from '../../features/compose/postDraft';
import { deleteFile } from '../../services/media/deviceFiles';
import { uploadMedia } from '../../services/media/uploadMedia';
import { createAccountValue } from '../../services/storage/storedValue';
import ComposeScreen from '../compose/ComposeScreen';
import FeedScreen from './FeedScreen';
import PostScreen from './PostScreen';

jest.mock('../../features/reels/InlineVideo', () => ({ InlineVideo: 'InlineVideo' }));
jest.mock('../../services/media/uploadMedia', () => ({ uploadMedia: jest.fn() }));
jest.mock('../../services/media/deviceFiles', () => ({
  findFileUri: async (_collection, name) => `file:///uploads/${name}`,
  listFileNames: async () => [],
  deleteFile: jest.fn(async () => undefined),
}));

beforeEach(() => {
  jest.clearAllMocks();
  stubPosts([]);
});

function stubPosts(items) {
  stubEndpoint(postEndpoints.getPost, () => items[0]);
  stubEndpoint(postEndpoints.listComments, () => ({ items: [], nextCursor: null }));
  return stubEndpoint(postEndpoints.listPosts, () => ({ items, nextCursor: null }));
}

function openApp(path, user = buildUser()) {
  const context = getMockContext({
    _layout: () => <Stack />,
    feed: FeedScreen,
    compose: ComposeScreen,
    'posts/[id]': PostScreen,
  });
  return renderApp(<ExpoRoot context={context} location={path} />, { user });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function measureMediaFrames() {
  for (const frame of await screen.findAllByTestId('post-media')) {
    fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390 } } });
  }
}

async function storePhotoDraft(user) {
  const local = {
    id: randomUUID(),
    kind: 'image',
    fileName: 'reef.jpg',
    bytes: 1000,
    durationSec: null,
    poster: null,
  };
  const items = [{ key: local.id, kind: 'image', alt: '', local }];
  const storage = createAccountValue(user.id, 'postDraft');
  await storage.write({ ...createEmptyDraft(randomUUID()), text: 'From the reef', items });
  return storage;
}

describe('Feed', () => {
  test('shows its posts after one request', async () => {
    const listPosts = stubPosts([buildPost()]);
    await openApp('/feed');
    await screen.findByText('Mantas all morning');
    expect(listPosts).toHaveBeenCalledTimes(1);
  });

  test('names each dive fact for screen readers', async () => {
    stubPosts([buildPost({ diveFacts: diveFactsSchema.parse({ waterTempC: 0 }) })]);
    await openApp('/feed');
    expect(await screen.findByLabelText('Water temperature 0 °C')).toBeOnTheScreen();
  });

  test('shows a like at once and rolls it back on a refusal', async () => {
    stubPosts([buildPost({ likeCount: 4 })]);
    let refuseLike;
    const likePost = stubEndpoint(
      postEndpoints.likePost,
      () => new Promise((_resolve, reject) => (refuseLike = reject)),
    );
    await openApp('/feed');
    await pressButton('Like, 4 likes');
    expect(screen.getByRole('button', { name: 'Unlike, 5 likes' })).toHaveTextContent(/5/);

    await waitFor(() => expect(likePost).toHaveBeenCalled());
    await act(async () => refuseLike(new ApiError('not_found')));
    expect(await screen.findByRole('button', { name: 'Like, 4 likes' })).toHaveTextContent(/4/);
  });

  test('likes a post on a double tap in its carousel', async () => {
    stubPosts([buildPost({ media: [buildPostMedia({ alt: 'A manta' }), buildPostMedia()] })]);
    const likePost = stubEndpoint(postEndpoints.likePost, () => ({ isLiked: true, likeCount: 1 }));
    await openApp('/feed');
    await measureMediaFrames();
    await screen.findByText('1 / 2');
    const photo = await screen.findByRole('button', { name: 'A manta' });
    fireEvent.press(photo);
    fireEvent.press(photo);
    await waitFor(() => expect(likePost).toHaveBeenCalledTimes(1));
  });

  test('activates only the first of two visible videos', async () => {
    stubPosts([1, 2].map(() => buildPost({ media: [buildPostMedia({ kind: 'video' })] })));
    await openApp('/feed');
    await measureMediaFrames();
    await waitFor(() =>
      expect(
        screen.UNSAFE_getAllByType('InlineVideo').map((video) => video.props.isActive),
      ).toEqual([true, false]),
    );
  });

  test("shares the post's link in the field that the platform reads", async () => {
    const post = buildPost();
    stubPosts([post]);
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openApp('/feed');
    await pressButton('Share');
    const fieldName = Platform.OS === 'ios' ? 'url' : 'message';
    expect(share).toHaveBeenCalledWith({ [fieldName]: `https://sumbi.test/posts/${post.id}` });
  });
});

test('a failed comment is sent with the same id after a restart', async () => {
  const [post, user] = [buildPost(), buildUser()];
  stubPosts([post]);
  const createComment = stubEndpoint(postEndpoints.createComment, () => {
    throw new ApiError('unavailable');
  });
  const app = await openApp(`/posts/${post.id}`, user);
  fireEvent.changeText(await screen.findByLabelText('Add a comment'), 'How deep?');
  await pressButton('Send');
  await waitFor(() => expect(createComment).toHaveBeenCalledTimes(1));
  app.unmount();

  await openApp(`/posts/${post.id}`, user);
  await screen.findByDisplayValue('How deep?');
  await pressButton('Send');
  await waitFor(() => expect(createComment).toHaveBeenCalledTimes(2));
  expect(createComment.mock.calls[1]).toEqual(createComment.mock.calls[0]);
});

describe('Compose', () => {
  test('completes an unfinished @mention with the chosen member', async () => {
    const members = [buildUser({ handle: 'umi_sato', displayName: 'Umi' })];
    stubEndpoint(memberEndpoints.searchMembers, ({ query }) => ({
      items: query.q === 'um' ? members : [],
      nextCursor: null,
    }));
    await openApp('/compose');

    fireEvent.changeText(await screen.findByLabelText('Text'), 'Diving with @um');
    await pressButton('Umi @umi_sato');

    expect(screen.getByLabelText('Text')).toHaveProp('value', 'Diving with @umi_sato ');
  });

  test('deletes the stored draft and its files once it is posted', async () => {
    const user = buildUser();
    const storage = await storePhotoDraft(user);
    stubEndpoint(postEndpoints.createPost, ({ body }) => buildPost({ id: body.id }));
    await openApp('/compose', user);
    await pressButton('Post');
    await screen.findByRole('tab', { name: 'Following' });
    expect(await storage.read()).toBeNull();
    expect(deleteFile).toHaveBeenCalledWith('uploads', 'reef.jpg');
  });

  test('shows upload progress, and keeps the draft when the upload is cancelled', async () => {
    const user = buildUser();
    const storage = await storePhotoDraft(user);
    uploadMedia.mockImplementationOnce((_media, { onProgress, signal }) => {
      onProgress(0.4);
      return new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new CanceledError())),
      );
    });
    await openApp('/compose', user);
    await pressButton('Post');
    await screen.findByText('Uploading 1 of 1 · 40%');
    await pressButton('Cancel');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Post' })).toBeEnabled());
    expect(await storage.read()).toMatchObject({ text: 'From the reef', delivery: 'unsent' });
  });

  test('starts empty when the feed shows that the draft was published', async () => {
    const [post, user] = [buildPost(), buildUser()];
    const draft = { ...createDraftFromPost(post), delivery: 'unconfirmed' };
    await createAccountValue(user.id, 'postDraft').write(draft);
    stubPosts([post]);
    await openApp('/feed', user);
    await screen.findByText(post.text);
    await pressButton('New post');
    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('');
  });

  test("does not show another account's draft", async () => {
    await storePhotoDraft(buildUser());
    await openApp('/compose');
    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('');
  });

  test('asks before a prefilled post replaces the draft', async () => {
    const user = buildUser();
    await storePhotoDraft(user);
    await openApp('/compose?type=review', user);
    await pressButton('Keep draft');
    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('From the reef');
  });
});
