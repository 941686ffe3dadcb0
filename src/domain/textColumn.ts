/**
 * Many one-line texts joined into one. The engine scans a single long string
 * several times faster than our code can visit each short one.
 */
export interface TextColumn {
  text: string;
  /** Where each line ends in `text`, its line break included. */
  lineEnds: number[];
}

export function toColumn(lines: string[]): TextColumn {
  let end = 0;
  const lineEnds = lines.map(line => {
    end += line.length + 1;
    return end;
  });
  return { text: lines.join('\n'), lineEnds };
}

/** Sets `marks[line]` for each line that holds `part`, which is not empty and has no line break. */
export function markLinesHolding(
  { text, lineEnds }: TextColumn,
  part: string,
  marks: boolean[],
): void {
  let line = 0;
  let position = text.indexOf(part);
  while (position >= 0) {
    while (lineEnds[line] <= position) {
      line += 1;
    }
    marks[line] = true;
    position = text.indexOf(part, lineEnds[line]);
  }
}
