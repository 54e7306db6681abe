import { getTokenValue, tokenizeText, type TextToken } from '@sumbi/core/posts/textTokens';
import { Link, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { Text, type TextProps } from '../../components/Text';
import { routes } from '../../config/routes';
import { typeScale, type ColorName } from '../../config/tokens';
import { useTheme } from '../../hooks/useTheme';

interface LinkedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  linkColor?: ColorName;
  /** Called when a link is followed, so that a surrounding sheet can close. */
  onNavigate?(): void;
}

function getTokenHref(token: TextToken): Href {
  const value = getTokenValue(token);
  return token.kind === 'mention' ? routes.member(value) : routes.search({ q: `#${value}` });
}

/** A member's text, whose @mentions open profiles and whose #tags open Search. */
export function LinkedText({
  text,
  linkColor = 'accent',
  onNavigate,
  ...textProps
}: LinkedTextProps): ReactElement {
  const { colors } = useTheme();
  const linkStyle = { color: colors[linkColor], fontWeight: typeScale.strong.fontWeight };
  return (
    <Text {...textProps}>
      {tokenizeText(text).map((token, index) =>
        token.kind === 'text' ? (
          token.text
        ) : (
          <Link key={index} push href={getTokenHref(token)} onPress={onNavigate} style={linkStyle}>
            {token.text}
          </Link>
        ),
      )}
    </Text>
  );
}
