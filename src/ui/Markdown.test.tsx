import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Markdown } from './Markdown';

test('renders emphasis without its markers', () => {
  render(<Markdown text="Within **30 days**." />);
  expect(screen.getByText('30 days')).toHaveStyle({ fontWeight: '700' });
});

test('keeps the numbers that a list was written with', () => {
  render(<Markdown text={'31. März\n30. Juni'} />);
  expect(screen.root).toHaveTextContent('31.März30.Juni');
});

test('renders table cells', () => {
  render(<Markdown text={'| Year | Notice |\n|---|---|\n| 1 | 1 month |'} />);
  expect(screen.getByText('1 month')).toBeOnTheScreen();
});

test('renders no address of a link or an image', () => {
  render(<Markdown text="[Form](https://a.invalid/?q=x) ![Logo](https://a.invalid/x.png)" />);
  expect(screen.root).toHaveTextContent('Form Logo');
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/invalid|Image|link/);
});

test('renders any unfinished Markdown', () => {
  const fragment = fc.constantFrom(
    '**',
    '- ',
    '1. ',
    '\n',
    '|',
    '---',
    '```',
    '> ',
    '[',
    '](',
    '<b>',
    '# ',
    'a',
  );
  fc.assert(
    fc.property(fc.array(fragment, { size: 'medium' }), fragments => {
      expect(() => render(<Markdown text={fragments.join('')} />).unmount()).not.toThrow();
    }),
  );
});
