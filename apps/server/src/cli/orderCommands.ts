import type { Command } from 'commander';

export const addOrderCommands: (program: Command) => void = () => {};
