import { render, screen } from '@testing-library/react-native';
import { FontScaleLimit } from './FontScaleLimit';
import { Overlay } from './Overlay';
import { Text } from './Text';

test('a limit reaches nested text', () => {
  render(
    <FontScaleLimit>
      <Text variant="title">
        58<Text>cm</Text>
      </Text>
    </FontScaleLimit>
  );

  expect(screen.getByText('cm')).toHaveProp('maxFontSizeMultiplier', 1.4);
});

test('an overlay does not share the limit of the bar that opens it', () => {
  render(
    <FontScaleLimit>
      <Overlay onClose={jest.fn()}>
        <Text>Take a photo</Text>
      </Overlay>
    </FontScaleLimit>
  );

  expect(screen.getByText('Take a photo')).toHaveProp(
    'maxFontSizeMultiplier',
    2
  );
});
