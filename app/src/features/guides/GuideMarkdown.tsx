import { useMemo, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { StyleSheet } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { applyFontScale } from '../../components/fontScale';
import { typeScale, type Colors } from '../../config/tokens';
import { useTheme } from '../../hooks/useTheme';
import { FONT_FAMILY } from '../../services/fonts';
import { useLinkViewer } from './useLinkViewer';

function scaleTextStyle(style: TextStyle): TextStyle {
  return StyleSheet.flatten(applyFontScale(style));
}

function createMarkdownStyles(colors: Colors): Record<string, TextStyle> {
  const listMarker: TextStyle = { marginLeft: 0, color: colors.accent, fontWeight: '700' };
  return {
    body: scaleTextStyle({
      fontFamily: FONT_FAMILY,
      fontSize: 16,
      lineHeight: 26,
      color: colors.body,
    }),
    heading2: scaleTextStyle({
      ...typeScale.heading,
      color: colors.title,
      marginTop: 16,
      marginBottom: 8,
    }),
    paragraph: { marginTop: 0, marginBottom: 12 },
    strong: { fontWeight: '700', color: colors.title },
    link: { color: colors.accent },
    list_item: { marginBottom: 8 },
    bullet_list_icon: listMarker,
    ordered_list_icon: { ...listMarker, minWidth: 16 },
  };
}

export default function GuideMarkdown({ markdown }: { markdown: string }): ReactElement {
  const { colors } = useTheme();
  const styles = useMemo(() => createMarkdownStyles(colors), [colors]);
  const { openLink, viewer } = useLinkViewer();
  return (
    <>
      <Markdown
        style={styles}
        onLinkPress={(url) => {
          openLink(url);
          // False stops the library from also opening the system browser.
          return false;
        }}
      >
        {markdown}
      </Markdown>
      {viewer}
    </>
  );
}
