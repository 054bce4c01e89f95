import {expect, it} from 'vitest';
import {convertApiText, convertGalleryText, getCopyLimit} from './rulesText.js';

it.each([
  ['<p>One<br />Two</p><p>Three</p>', 'One\nTwo\nThree'],
  ['<p>Choose —</p><ul><li>Draw.</li><li>Buff.</li></ul>', 'Choose —\n• Draw.\n• Buff.'],
  ['<p>[Action][&gt;] &quot;Go&quot;</p>', '[Action][>] "Go"'],
  ['<p>:rb_exhaust:: +1 :rb_might:</p>', '{exhaust}: +1 {might}'],
  ['<p>:rb_energy_12::rb_rune_fury::rb_rune_rainbow:</p>', '{energy:12}{rune:fury}{rune:any}'],
  ['<p>[NO TEXT]</p>', ''],
])('converts the gallery text %s', (html, expected) => {
  expect(convertGalleryText([html])).toBe(expected);
});

it.each([
  ['[T], [E]: +1 [S], +1 [M]', '{exhaust}, {exhaust}: +1 {might}, +1 {might}'],
  ['[10][A][C]', '{energy:10}{rune:any}{rune:calm}'],
  ['[R][G][B]', '{rune:fury}{rune:calm}{rune:mind}'],
  ['[O][P][Y]', '{rune:body}{rune:chaos}{rune:order}'],
  ['[Assault 2] [Tank]\n', '[Assault 2] [Tank]'],
])('converts the API text %j', (text, expected) => {
  expect(convertApiText([text], ['Calm'])).toBe(expected);
});

it.each([[['Fury', 'Mind']], [['Colorless']]])('reads [C] as any rune on a %j card', colors => {
  expect(convertApiText(['[C]'], colors)).toBe('{rune:any}');
});

it.each([
  ['Draw 1.', 3],
  ['[Unique]\nDraw 1.', 1],
  ['Your deck can have any number of cards named Whelp.', null],
])('gives %j the copy limit %s', (text, expected) => {
  expect(getCopyLimit(text)).toBe(expected);
});
