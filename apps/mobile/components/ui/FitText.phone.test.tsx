import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { TYPE } from '@/constants/theme';
import { FitText } from './FitText';

test.each(Object.keys(TYPE))('a fitted %s figure has a height that shrinks with its font', (variant) => {
  render(<FitText variant={variant}>$379.50</FitText>);
  const { style, adjustsFontSizeToFit } = screen.getByText('$379.50').props;
  expect(adjustsFontSizeToFit).toBe(true);
  expect(StyleSheet.flatten(style)).toMatchObject({
    fontSize: TYPE[variant].fontSize,
    lineHeight: undefined,
  });
});
