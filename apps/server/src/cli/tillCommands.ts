import type { Command } from 'commander';

export const addTillCommands: (program: Command) => void = () => {};
