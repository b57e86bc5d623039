import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { ThemeProvider } from '../../../src/context/ThemeContext';
import { LESSONS } from '../../../src/content/lessons';
import { ILLUSTRATIONS } from '../../../src/screens/Lessons/illustrations/drawings';
import { Illustration } from '../../../src/screens/Lessons/illustrations/Illustration';

// Only commands and numbers. A phone's path parser throws on anything else, such as NaN.
const VALID_PATH = /^M[MLHVCSQTAZ\d\s,.e-]+$/i;

test('the lessons name exactly the illustrations that exist', () => {
  const pictures = LESSONS.flatMap(({ thumbnail, steps }) => [
    thumbnail,
    ...steps.flatMap(({ picture }) => picture?.options ?? picture),
  ]);
  const namedIds = pictures.flatMap(picture => picture?.illustrationId ?? []);
  expect(new Set(namedIds)).toEqual(new Set(ILLUSTRATIONS.map(({ id }) => id)));
});

test.each(['light', 'dark'])(
  'every path is well formed and has a colour in the %s theme',
  colorScheme => {
    render(
      <ThemeProvider colorScheme={colorScheme}>
        {ILLUSTRATIONS.map(({ id }) => (
          <Illustration key={id} illustrationId={id} />
        ))}
      </ThemeProvider>,
    );
    const invalidPaths = screen
      .UNSAFE_getAllByType(Path)
      .map(path => path.props)
      .filter(
        ({ d, fill, stroke }) =>
          !VALID_PATH.test(d) || !(fill === 'none' ? stroke : fill),
      );
    expect(invalidPaths).toEqual([]);
  },
);
