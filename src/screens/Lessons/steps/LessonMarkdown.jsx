import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import tw from 'twrnc';
import { useTheme } from '../../../context/ThemeContext';
import { FONT_FAMILIES } from '../../../theme/typography';
import { preventLineBreaks } from '../../../utils/text';

// An image would be fetched from the network.
const PARSER = MarkdownIt().disable('image');

// A line must not break between these.
const NUMBER_AND_UNIT = /\d (o’clock|[cm]m|m\/s|mL|MHz)/g;

const TEXT_STYLE = { fontSize: 16, lineHeight: 24, gap: 10 };
const LARGE_TEXT_STYLE = { fontSize: 19, lineHeight: 29, gap: 14 };

function createMarkdownStyles(colors, isLarge) {
  const listMarker = tw.style('ml-1 mr-2.5', {
    color: colors.accent,
    fontFamily: FONT_FAMILIES.bold,
  });
  return {
    body: {
      color: colors.text,
      fontFamily: FONT_FAMILIES.regular,
      ...(isLarge ? LARGE_TEXT_STYLE : TEXT_STYLE),
    },
    paragraph: tw`my-0`,
    strong: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
    link: { color: colors.accent },
    bullet_list: tw`gap-1.5`,
    ordered_list: tw`gap-1.5`,
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
  };
}

function LessonMarkdownView({ body, isLarge = false }) {
  const { colors } = useTheme();
  const navigation = useNavigation();

  function openLink(url) {
    navigation.navigate('SourcePage', { url });
    // False stops the library from also opening the system browser.
    return false;
  }

  return (
    <Markdown
      markdownit={PARSER}
      style={createMarkdownStyles(colors, isLarge)}
      onLinkPress={openLink}
    >
      {body.replace(NUMBER_AND_UNIT, preventLineBreaks)}
    </Markdown>
  );
}

export const LessonMarkdown = memo(LessonMarkdownView);
