import { findAssociatedWords, getAssociationKey, getPrefixKey } from './wordAssociations';

const ASSOCIATIONS = {
  [getAssociationKey('chef')]: { arbeitgeber: 0.5 },
  [getPrefixKey('hotel')]: { gastwirt: 1 },
  [getPrefixKey('car')]: { vehicle: 1 },
};

test.each([
  ['a learned word', 'chef', ['arbeitgeber']],
  ['a compound of a listed word', 'hotelzimmer', ['gastwirt']],
  ['an inflection of a short listed word', 'cars', ['vehicle']],
  ['another word that starts with a short listed word', 'career', []],
  ['a member of Object.prototype', 'constructor', []],
])('looks up %s', (_name, word, expected) => {
  expect([...findAssociatedWords(ASSOCIATIONS, [word]).keys()]).toEqual(expected);
});
