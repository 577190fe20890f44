/** Shows each step on one line of standard error, with a running count on a terminal. */
export function progressLine() {
  const { stderr } = process;
  let current: string | undefined;
  const end = () => {
    if (current && stderr.isTTY) stderr.write('\n');
    current = undefined;
  };
  return {
    end,
    show(step: string, done: number, total: number) {
      if (step !== current) {
        end();
        if (!stderr.isTTY) stderr.write(`${step}…\n`);
      }
      current = step;
      if (stderr.isTTY) stderr.write(`\r${step}… ${done} of ${total}`);
    },
  };
}
