const CODE_SOURCE = String.raw`([a-z]{3})[-–‑]((?:r|sp)?\d{1,3}[abcs*]?)[-–‑](\d{1,2})(?!\d)`;
const ANY_CODE = new RegExp(CODE_SOURCE, 'gi');
const WHOLE_CODE = new RegExp(`^[^a-z\\d]{0,3}${CODE_SOURCE}[^a-z\\d]{0,3}$`, 'i');

export interface SimulatorCode {
  text: string;
  cardCode: string;
  qty: number;
}

/** The "SET-NUM-qty" codes of `line`, and the text around them. */
export function splitSimulatorCodes(line: string): {codes: SimulatorCode[]; rest: string} {
  const codes: SimulatorCode[] = [];
  const rest = line.replace(ANY_CODE, (text, setCode: string, collectorNo: string, qty: string) => {
    codes.push({text, cardCode: `${setCode}-${collectorNo}`, qty: Number(qty)});
    return '';
  });
  return {codes, rest};
}

export function countSimulatorCodes(text: string): number {
  return text.match(ANY_CODE)?.length ?? 0;
}

/** Moves the end of a code that a line break splits up to its start. Keeps the line count. */
export function joinWrappedCodes(lines: readonly string[]): string[] {
  const joinedLines = [...lines];
  for (let index = 1; index < joinedLines.length; index++) {
    const previousLine = joinedLines[index - 1];
    const head = previousLine.slice(previousLine.lastIndexOf(' ') + 1);
    const [prefix, tail] = /^[> ]*(\S*)/.exec(joinedLines[index]) ?? ['', ''];
    const isSplit = !WHOLE_CODE.test(head) && !WHOLE_CODE.test(tail);
    if (isSplit && WHOLE_CODE.test(head + tail)) {
      joinedLines[index - 1] += tail;
      joinedLines[index] = joinedLines[index].slice(prefix.length);
    }
  }
  return joinedLines;
}
