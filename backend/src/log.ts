const lines: string[] = [];

function flush(): void {
  if (lines.length > 0) process.stdout.write(`${lines.splice(0).join('\n')}\n`);
}
process.on('exit', flush);

/** Writing to standard output blocks, so lines go out in batches. */
export function logToStdout(line: string): void {
  if (lines.push(line) === 1) setTimeout(flush, 50);
}
