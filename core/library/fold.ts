import deburr from 'lodash/deburr';

const PLAIN = /^[\n -~]*$/;
// Only Latin and Greek accents, and the optional dots of ё. Elsewhere a mark makes another letter: й, が, कि.
const ACCENTED = /([a-z\u00DF-\u024F\u03B1-\u03C9]|\u0435(?=\u0308))[\u0300-\u036F]+/g;
// What writers add or leave out at will: Hebrew and Arabic vowel points, the hamza on an alef, soft hyphens, emoji style marks.
const OPTIONAL =
  /[\u0591-\u05BD\u05C1\u05C2]|[\u064B-\u0652]|(?<=\u0627[\u064B-\u0652]*)[\u0653-\u0655]|\u0640|\u00AD|\uFE0E|\uFE0F/g;

const KATAKANA = /[\u30A1-\u30F6]/g;
const asHiragana = (kana: string): string => String.fromCharCode(kana.charCodeAt(0) - 0x60);

/** A text without its case and accents, as search compares it: "Søren’s Straße" is "soren's strasse". */
export function fold(text: string): string {
  if (PLAIN.test(text)) return text.toLowerCase();
  const bare = text.normalize('NFKD').toLowerCase().replace(ACCENTED, '$1').replace(OPTIONAL, '');
  // `deburr` knows the letters that Unicode doesn't take apart, such as ø, ł and ß.
  return deburr(bare.normalize('NFC'))
    .replace(KATAKANA, asHiragana)
    .replace(/ς/g, 'σ')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”„]/g, '"');
}
