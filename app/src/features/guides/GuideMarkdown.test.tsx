import { renderApp } from '@sumbi/test/phone/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import GuideMarkdown from './GuideMarkdown';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

test('a link opens in a web view inside the app', async () => {
  await renderApp(<GuideMarkdown markdown="Call [the hotline](https://help.example/hotline)." />);
  fireEvent.press(screen.getByText('the hotline'));
  await screen.findByText('help.example');
  expect(screen.UNSAFE_getByType('WebView').props.source).toEqual({
    uri: 'https://help.example/hotline',
  });
});
