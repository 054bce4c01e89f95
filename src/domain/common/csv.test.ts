import {formatCsv} from './csv';

it.each(['=1+1', '+1', '-1', '@A1', ' =1', '=1\n2'])('writes %j as text', cell => {
  expect(formatCsv(['Name'], [[cell]])).toBe(`Name\r\n"'${cell}"\r\n`);
});
